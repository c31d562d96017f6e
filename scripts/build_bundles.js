import {execFileSync} from 'child_process';
import {mkdirSync, readFileSync, statSync} from 'fs';
import path from 'path';

const OUTPUT_DIRECTORY = 'build';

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

function assertNoDevelopmentSources(sourceMapPath) {
  const {sources} = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const developmentSources = sources.filter(source =>
    DEVELOPMENT_DIRECTORIES.some(directory =>
      path.resolve(source).startsWith(directory),
    ),
  );
  if (developmentSources.length > 0) {
    throw new Error(
      `${sourceMapPath} lists development files: ${developmentSources.join(', ')}`,
    );
  }
}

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
    `--platform=${platform}`,
    `--assets-dest=${directory}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  assertNoDevelopmentSources(sourceMapPath);
  runCommand(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  console.log(`${bytecodePath}: ${statSync(bytecodePath).size} bytes`);
}

buildBundle('android');
buildBundle('ios');
