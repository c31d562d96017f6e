import '../support/url_polyfill';
import fc from 'fast-check';
import {
  formatServerUrl,
  getCandidateServerUrls,
  parseServerAddress,
  ServerAddressError,
} from '../../src/utils/server_url';

function getAddressError(text) {
  try {
    parseServerAddress(text);
    return null;
  } catch (error) {
    return error;
  }
}

describe('parseServerAddress', () => {
  test.each([
    ['cloud.example.com', 'https://cloud.example.com'],
    ['  HTTPS://Cloud.Example.COM/ \n', 'https://cloud.example.com'],
    ['cloud.example.com:443', 'https://cloud.example.com'],
    ['cloud.example.com.', 'https://cloud.example.com'],
    ['\u200Ecloud.example.com\u200B', 'https://cloud.example.com'],
    [
      'host.example:8443/tools/Cloud//',
      'https://host.example:8443/tools/Cloud',
    ],
    ['host.example/my cloud', 'https://host.example/my%20cloud'],
    ['nas:8080', 'https://nas:8080'],
    ['192.168.1.20', 'https://192.168.1.20'],
    ['[2001:DB8::1]:8443', 'https://[2001:db8::1]:8443'],
  ])('normalises %j', (text, expectedUrl) => {
    expect(parseServerAddress(text)).toBe(expectedUrl);
  });

  test.each([
    ['bücher.example', 'https://xn--bcher-kva.example'],
    ['BÜCHER.example:8443/cloud', 'https://xn--bcher-kva.example:8443/cloud'],
    ['bu\u0308cher.example', 'https://xn--bcher-kva.example'],
    ['straße.example', 'https://xn--strae-oqa.example'],
    ['例え。テスト', 'https://xn--r8jz45g.xn--zckzah'],
    ['ｃｌｏｕｄ．example', 'https://cloud.example'],
  ])('encodes the international domain %s', (text, expectedUrl) => {
    expect(parseServerAddress(text)).toBe(expectedUrl);
  });

  test.each([
    '/index.php',
    '/index.php/apps/notes/note/12',
    '/index.php/login?redirect_url=/apps/files#top',
    '/remote.php/dav/files/robin',
    '/ocs/v2.php/cloud/user',
    '/status.php',
  ])('removes the entry point %s', path => {
    expect(parseServerAddress(`host.example/cloud${path}`)).toBe(
      'https://host.example/cloud',
    );
  });

  test.each([
    'localhost:8080',
    '127.0.0.1',
    '10.0.2.2',
    '172.31.0.1',
    '192.168.1.20',
    '100.64.0.1',
    '[::1]',
    '[fd12::1]',
    'nas',
    'nas.local',
    'nas.lan',
    'cloud.internal',
    'nas.home.arpa',
    'nas.tail1234.ts.net',
  ])('accepts HTTP for the private host %s', host => {
    expect(parseServerAddress(`http://${host}`)).toBe(`http://${host}`);
  });

  test.each([
    'cloud.example.com',
    'cloud。example',
    '172.32.0.1',
    '100.128.0.1',
    '3405803777',
    '[2001:db8::1]',
    '[::ffff:203.0.113.1]',
    '192.168.1.20.example.com',
    'nas.local.example.com',
    'example-ts.net',
  ])('refuses HTTP for the public host %s', host => {
    expect(getAddressError(`http://${host}`).code).toBe('insecure');
  });

  test.each([
    'my cloud',
    'https://',
    'https:/cloud.example.com',
    'https//cloud.example.com',
    'ftp://cloud.example.com',
    'file:///notes',
    'robin@example.com',
    'https://robin:secret@cloud.example.com',
    'cloud..example.com',
    'cloud,example.com',
    'cloud.example.com:99999',
    '999.1.1.1',
  ])('refuses the invalid address %s', text => {
    expect(getAddressError(text).code).toBe('invalid');
  });

  test('reports a blank address as empty', () => {
    expect(getAddressError(' \n').code).toBe('empty');
  });

  test('throws nothing but ServerAddressError', () => {
    fc.assert(
      fc.property(fc.string({unit: 'binary'}), text => {
        const error = getAddressError(text);
        return error === null || error instanceof ServerAddressError;
      }),
      {seed: 1, numRuns: 2000},
    );
  });
});

describe('getCandidateServerUrls', () => {
  test('lists the URL, then its prefix before each page segment', () => {
    const urls = getCandidateServerUrls(
      'https://host.example/apps/cloud/apps/files',
    );

    expect(urls).toEqual([
      'https://host.example/apps/cloud/apps/files',
      'https://host.example/apps/cloud',
      'https://host.example',
    ]);
  });
});

describe('formatServerUrl', () => {
  test.each([
    ['https://cloud.example.com', 'cloud.example.com'],
    ['http://192.168.1.20:8080/sub', '192.168.1.20:8080/sub'],
    ['https://xn--bcher-kva.example', 'bücher.example'],
  ])('formats %s as %s', (serverUrl, expectedText) => {
    expect(formatServerUrl(serverUrl)).toBe(expectedText);
  });
});
