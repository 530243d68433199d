// Builds each platform's release bundle with the steps that Gradle and Xcode run.
import {execFileSync} from 'node:child_process';
import {mkdirSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';

const HERMES_HOST_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  win32: 'win64-bin',
};

const hermescPath = path.join(
  'node_modules/hermes-compiler/hermesc',
  HERMES_HOST_DIRECTORIES[process.platform] ?? 'linux64-bin',
  'hermesc',
);

const runProgram = (file: string, args: string[]) =>
  execFileSync(file, args, {stdio: ['ignore', 'ignore', 'inherit']});

const buildBundle = (platform: string) => {
  const outputDirectory = `build/bundles/${platform}`;
  const sourcePath = `${outputDirectory}/index.js`;
  const bytecodePath = `${outputDirectory}/index.hbc`;
  rmSync(outputDirectory, {recursive: true, force: true});
  mkdirSync(outputDirectory, {recursive: true});

  runProgram(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${sourcePath}`,
    `--sourcemap-output=${sourcePath}.map`,
    `--assets-dest=${outputDirectory}`,
  ]);
  runProgram(hermescPath, [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    `-out=${bytecodePath}`,
    sourcePath,
  ]);
  runProgram(process.execPath, [
    'node_modules/react-native/scripts/compose-source-maps.js',
    `${sourcePath}.map`,
    `${bytecodePath}.map`,
    '-o',
    `${outputDirectory}/index.map`,
  ]);
  console.log(`${bytecodePath}: ${statSync(bytecodePath).size} bytes`);
};

['android', 'ios'].forEach(buildBundle);
