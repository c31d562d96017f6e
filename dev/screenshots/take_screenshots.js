// Usage: npm run screenshots [-- <part of a scene's name>...]
import {rmSync} from 'fs';
import {availableParallelism} from 'os';
import {runBuild} from 'metro';
import createLimiter from 'p-limit';
import {launchChromium} from '../chromium/launch_chromium';
import {createMetroConfig} from '../preview/metro_config';
import {OUTPUT_DIRECTORY, captureScene} from './capture_scene';
import {CONFLICT_SCENES} from './scenes/conflict_scenes';
import {CONNECT_SCENES} from './scenes/connect_scenes';
import {LIST_SCENES} from './scenes/list_scenes';
import {NOTE_SCENES} from './scenes/note_scenes';
import {PHONE_SCENES} from './scenes/phone_scenes';
import {SYNC_SCENES} from './scenes/sync_scenes';

const SCENES = {
  ...CONNECT_SCENES,
  ...LIST_SCENES,
  ...SYNC_SCENES,
  ...NOTE_SCENES,
  ...CONFLICT_SCENES,
  ...PHONE_SCENES,
};

async function takeScreenshots(nameFilters) {
  if (nameFilters.length === 0) {
    rmSync(OUTPUT_DIRECTORY, {force: true, recursive: true});
  }
  const scenes = Object.entries(SCENES).filter(
    ([name]) =>
      nameFilters.length === 0 ||
      nameFilters.some(filter => name.includes(filter)),
  );
  const {code} = await runBuild(createMetroConfig(), {
    dev: true,
    entry: 'dev/preview/index.js',
    minify: false,
    platform: 'web',
  });
  const browser = await launchChromium();
  const runLimited = createLimiter(availableParallelism());

  async function reportScene(name, prepareScene) {
    const problems = await captureScene({
      browser,
      bundleCode: code,
      name,
      prepareScene,
    });
    console.log([name, ...problems].join('\n  '));
    if (problems.length > 0) {
      process.exitCode = 1;
    }
  }

  await Promise.all(scenes.map(scene => runLimited(reportScene, ...scene)));
  await browser.close();
  console.log(`${scenes.length} scenes are in ${OUTPUT_DIRECTORY}/`);
}

takeScreenshots(process.argv.slice(2));
