import {execFileSync} from 'node:child_process';

export const runCli = (...args) =>
  execFileSync('npx', args, {encoding: 'utf8', stdio: 'pipe'});

const runAutolinking = (command, platform) =>
  JSON.parse(
    runCli(
      'expo-modules-autolinking',
      command,
      '--json',
      '--platform',
      platform,
    ),
  );

/** Returns the packages that Gradle or CocoaPods links, as settings.gradle and the Podfile find them. */
export const listLinkedPackages = platform => [
  ...Object.entries(
    runAutolinking('react-native-config', platform).dependencies,
  )
    .filter(([, dependency]) => dependency.platforms[platform])
    .map(([name]) => name),
  ...runAutolinking('resolve', platform).modules.map(
    module => module.packageName,
  ),
];
