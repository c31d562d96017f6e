import {execFileSync} from 'child_process';
import {mkdirSync, readFileSync, statSync, writeFileSync} from 'fs';
import path from 'path';
import {collectLicences} from './licences';

const OUTPUT_DIRECTORY = 'build';
const LICENCES_PATH = 'assets/licences.json';

const HERMESC_PATH = path.join(
  'node_modules/hermes-compiler/hermesc',
  {darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin'}[
    process.platform
  ],
  'hermesc',
);

const DEVELOPMENT_DIRECTORIES = [
  'bench',
  'dev',
  'test',
  'node_modules/react-dom',
  'node_modules/react-native-web',
].map(directory => path.resolve(directory) + path.sep);

function runCommand(command, commandArguments) {
  execFileSync(command, commandArguments, {stdio: 'inherit'});
}

function assertNoDevelopmentSources(sources) {
  const developmentSources = sources.filter(source =>
    DEVELOPMENT_DIRECTORIES.some(directory =>
      path.resolve(source).startsWith(directory),
    ),
  );
  if (developmentSources.length > 0) {
    throw new Error(
      `The release bundle holds development files: ${developmentSources.join(', ')}`,
    );
  }
}

/** Returns the paths of the bundle's source files. */
function buildBundle(platform) {
  const directory = path.join(OUTPUT_DIRECTORY, platform);
  const bundlePath = path.join(directory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(directory, 'index.hbc');
  mkdirSync(directory, {recursive: true});

  runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    '--entry-file=index.js',
    '--dev=false',
    // As in the Gradle and Xcode builds, where hermesc does the minifying.
    '--minify=false',
    `--platform=${platform}`,
    `--assets-dest=${directory}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  runCommand(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  console.log(`${bytecodePath}: ${statSync(bytecodePath).size} bytes`);
  return JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources;
}

const sourcePaths = [...buildBundle('android'), ...buildBundle('ios')];
assertNoDevelopmentSources(sourcePaths);
writeFileSync(
  LICENCES_PATH,
  `${JSON.stringify(collectLicences(sourcePaths), null, 2)}\n`,
);
