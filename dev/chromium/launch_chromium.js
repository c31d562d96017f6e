import {chromium} from 'playwright-core';
import which from 'which';

export function launchChromium() {
  const executablePath = which.sync(process.env.CHROMIUM_PATH ?? 'chromium', {
    nothrow: true,
  });
  if (executablePath === null) {
    throw new Error(
      'Chromium was not found. Add chromium to PATH, or set CHROMIUM_PATH to its executable.',
    );
  }
  return chromium.launch({executablePath, args: ['--disable-quic']});
}
