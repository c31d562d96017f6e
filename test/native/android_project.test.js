import camelCase from 'lodash/camelCase';
import {name as componentName} from '../../app.json';
import {version} from '../../package.json';
import {ANDROID_TASK_APPS} from '../../src/services/task_apps';
import {COLORS} from '../../src/theme/colors';
import {findCaptures, readProjectFile} from './project_files';

const MAIN_DIRECTORY = 'android/app/src/main';
const buildScript = readProjectFile('android/app/build.gradle');

test('declares the package of each task app as visible', () => {
  const manifest = readProjectFile(`${MAIN_DIRECTORY}/AndroidManifest.xml`);

  expect(findCaptures(manifest, /<package android:name="(.+?)"/g)).toEqual(
    ANDROID_TASK_APPS.map(app => app.id),
  );
});

test.each([
  ['light', 'values'],
  ['dark', 'values-night'],
])('uses the colour tokens of the %s theme', (theme, directory) => {
  const resources = readProjectFile(
    `${MAIN_DIRECTORY}/res/${directory}/colors.xml`,
  );

  const tokenNames = findCaptures(resources, /name="(\w+)"/g).map(camelCase);

  expect(findCaptures(resources, />(#\w+)</g)).toEqual(
    tokenNames.map(name => COLORS[theme][name]),
  );
});

test('starts the component that app.json names', () => {
  const activity = readProjectFile(
    `${MAIN_DIRECTORY}/java/app/deckle/notes/MainActivity.kt`,
  );

  expect(activity).toContain(`String = "${componentName}"`);
});

test('has the version of package.json', () => {
  expect(buildScript).toContain(`versionName "${version}"`);
});

test('uses the Fresco version of React Native', () => {
  const catalog = readProjectFile(
    'node_modules/react-native/gradle/libs.versions.toml',
  );

  const [expectedVersion] = findCaptures(catalog, /^fresco = "(.+)"/gm);

  expect(buildScript).toContain(`frescoVersion = "${expectedVersion}"`);
});
