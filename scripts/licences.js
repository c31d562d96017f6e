import {readFileSync, readdirSync} from 'fs';
import path from 'path';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

const FONT_NAMES = ['Inter', 'JetBrains Mono', 'Source Serif 4'];

const PACKAGE_DIRECTORY_PATTERN =
  /^.*node_modules[\\/](?:@[^\\/]+[\\/])?[^\\/]+/;

/** Joins the lines of each paragraph, so that the text wraps to the screen. */
function readLicenceText(filePath) {
  return readFileSync(filePath, 'utf8')
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

function readFontLicence(name) {
  return {
    name,
    type: 'OFL-1.1',
    text: readLicenceText(`assets/fonts/${name.replaceAll(' ', '')}-OFL.txt`),
  };
}

function readPackageLicence(directory) {
  const {license, name} = JSON.parse(
    readFileSync(path.join(directory, 'package.json'), 'utf8'),
  );
  // Older packages give the licence as {type, url}.
  const type = license.type ?? license;
  const fileName = readdirSync(directory).find(entry =>
    /^licen[cs]e/i.test(entry),
  );
  const text = fileName
    ? readLicenceText(path.join(directory, fileName))
    : `${name} is published under the ${type} licence.`;
  return {name, type, text};
}

/** Returns the licences of the fonts and of the packages that `sourcePaths` are in. */
export function collectLicences(sourcePaths) {
  const directories = uniq(
    sourcePaths.flatMap(
      sourcePath => sourcePath.match(PACKAGE_DIRECTORY_PATTERN) ?? [],
    ),
  );
  const packageLicences = uniqBy(
    directories.sort().map(readPackageLicence),
    'name',
  );
  return [
    ...FONT_NAMES.map(readFontLicence),
    ...sortBy(packageLicences, 'name'),
  ];
}
