import fs from 'node:fs';
import {name as componentName} from '../../app.json';
import {version} from '../../package.json';
import {IOS_TASK_APPS} from '../../src/services/task_apps';
import {COLORS} from '../../src/theme/colors';
import {FONTS} from '../../src/theme/typography';
import {findCaptures, getProjectPath, readProjectFile} from './project_files';

function getInfoArray(key) {
  const [, textAfterKey] = readProjectFile('ios/Deckle/Info.plist').split(
    `<key>${key}</key>`,
  );
  const [arrayText] = textAfterKey.split('</array>');
  return findCaptures(arrayText, /<string>(.+)<\/string>/g);
}

function getInboxConstant(name) {
  const source = readProjectFile('src/services/share_inbox.js');
  return source.match(new RegExp(`${name} = '(.+)'`))[1];
}

test('may query the URL scheme of each task app', () => {
  expect(getInfoArray('LSApplicationQueriesSchemes')).toEqual(
    IOS_TASK_APPS.map(app => app.id),
  );
});

test('registers each font of the theme', () => {
  const expectedPaths = Object.values(FONTS).map(name => `fonts/${name}.ttf`);

  expect(getInfoArray('UIAppFonts').sort()).toEqual(expectedPaths.sort());
});

test.each(getInfoArray('UIAppFonts'))('finds %s in assets', fontPath => {
  expect(fs.existsSync(getProjectPath(`assets/${fontPath}`))).toBe(true);
});

test.each(['Deckle', 'ShareExtension'])(
  'entitles %s to the app group',
  target => {
    expect(readProjectFile(`ios/${target}/${target}.entitlements`)).toContain(
      `<string>${getInboxConstant('APP_GROUP')}</string>`,
    );
  },
);

test.each([
  ['APP_GROUP', 'appGroup'],
  ['INBOX_NAME', 'inboxName'],
  ['MANIFEST_NAME', 'manifestName'],
])('writes shares with the %s that JavaScript reads', (name, swiftName) => {
  expect(readProjectFile('ios/ShareExtension/ShareInbox.swift')).toContain(
    `${swiftName} = "${getInboxConstant(name)}"`,
  );
});

test('registers the URL scheme that the share extension opens', () => {
  const source = readProjectFile(
    'ios/ShareExtension/ShareViewController.swift',
  );

  expect(getInfoArray('CFBundleURLSchemes')).toEqual(
    findCaptures(source, /"(\w+):\/\//g),
  );
});

test.each([
  ['AccentColor', 'primary'],
  ['LaunchBackground', 'background'],
])('gives %s the colour token %s in both themes', (assetName, tokenName) => {
  const {colors} = JSON.parse(
    readProjectFile(
      `ios/Deckle/Images.xcassets/${assetName}.colorset/Contents.json`,
    ),
  );

  const hexColors = colors
    .map(({color}) => color.components)
    .map(({red, green, blue}) => `#${red}${green}${blue}`.replaceAll('0x', ''));

  expect(hexColors).toEqual([COLORS.light[tokenName], COLORS.dark[tokenName]]);
});

test('starts the component that app.json names', () => {
  expect(readProjectFile('ios/Deckle/SceneDelegate.swift')).toContain(
    `withModuleName: "${componentName}"`,
  );
});

test('has the version of package.json in both configurations', () => {
  const project = readProjectFile('ios/Deckle.xcodeproj/project.pbxproj');

  expect(findCaptures(project, /MARKETING_VERSION = (.+);/g)).toEqual([
    version,
    version,
  ]);
});
