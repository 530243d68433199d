import {spawnSync} from 'node:child_process';
import {readdirSync} from 'node:fs';
import {resolve} from 'node:path';

const listJpegPaths = directory => {
  // npm changes to the project's root, and records where it was called.
  const directoryPath = resolve(process.env.INIT_CWD ?? '.', directory);
  return readdirSync(directoryPath)
    .filter(name => /\.jpe?g$/i.test(name))
    .map(name => resolve(directoryPath, name));
};

const checkPhotos = directory => {
  if (!directory) {
    throw new Error('Usage: npm run check:photos -- <directory>');
  }
  const photoPaths = listJpegPaths(directory);
  if (photoPaths.length === 0) {
    throw new Error(`Directory "${directory}" has no JPEG file`);
  }
  // The app's modules load only in Jest's React Native environment.
  return spawnSync('jest', ['--config', resolve(__dirname, 'jest.config.js')], {
    stdio: 'inherit',
    env: {...process.env, PHOTO_PATHS: JSON.stringify(photoPaths)},
  }).status;
};

try {
  process.exitCode = checkPhotos(process.argv[2]) ?? 1;
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
