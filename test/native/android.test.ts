import {existsSync, readdirSync} from 'node:fs';
import {
  RECORDING_DIRECTORY,
  SOURCE_DIRECTORY,
} from '../../domain/storageLayout';
import {listLinkedPackages} from './autolinking';
import {listFontNames, readText, readXml} from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const UNCROPPED_DIRECTORY_RULES = [
  {domain: 'file', path: SOURCE_DIRECTORY},
  {domain: 'file', path: RECORDING_DIRECTORY},
];

const readManifest = directory =>
  readXml(`${directory}/AndroidManifest.xml`).manifest[0];
const readRules = name => readXml(`${MAIN_DIRECTORY}/res/xml/${name}.xml`);

const manifest = readManifest(MAIN_DIRECTORY);

/** Merges the app's manifest with those in node_modules, as Gradle would. */
const listMergedPermissions = () => {
  const declarations = listLinkedPackages('android')
    .map(name => `node_modules/${name}/android/src/main`)
    .filter(directory => existsSync(`${directory}/AndroidManifest.xml`))
    .map(readManifest)
    .concat(manifest)
    .flatMap(source => source['uses-permission'] ?? []);
  const names = new Set(declarations.map(({name}) => name));
  declarations
    .filter(({node}) => node === 'remove')
    .forEach(({name}) => names.delete(name));
  return [...names].map(name => name.replace('android.permission.', '')).sort();
};

describe('the Android project', () => {
  it('requests only the permissions that the app uses', () => {
    expect(listMergedPermissions()).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
      'RECORD_AUDIO',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it("caps storage access at API 29, over the libraries' caps", () => {
    expect(manifest['uses-permission']).toContainEqual({
      name: 'android.permission.WRITE_EXTERNAL_STORAGE',
      maxSdkVersion: '29',
      replace: 'android:maxSdkVersion',
    });
  });

  it('leaves cleartext traffic to the build type', () => {
    expect(manifest.application[0].usesCleartextTraffic).toBe(
      '${usesCleartextTraffic}',
    );
  });

  it('applies both sets of backup rules', () => {
    expect(manifest.application[0]).toMatchObject({
      dataExtractionRules: '@xml/data_extraction_rules',
      fullBackupContent: '@xml/backup_rules',
    });
  });

  it('excludes uncropped frames from a device transfer from API 31', () => {
    const [rules] = readRules('data_extraction_rules')['data-extraction-rules'];

    expect(rules['device-transfer'][0].exclude).toEqual(
      UNCROPPED_DIRECTORY_RULES,
    );
  });

  it('excludes every file from cloud backup from API 31', () => {
    const [rules] = readRules('data_extraction_rules')['data-extraction-rules'];

    expect(rules['cloud-backup'][0].exclude).toContainEqual({
      domain: 'file',
      path: '.',
    });
  });

  it('excludes uncropped frames from backup up to API 30', () => {
    const [rules] = readRules('backup_rules')['full-backup-content'];

    expect(rules.exclude).toEqual(UNCROPPED_DIRECTORY_RULES);
  });

  it('has only well-formed resources', () => {
    const paths = readdirSync(`${MAIN_DIRECTORY}/res`, {recursive: true})
      .filter(file => file.endsWith('.xml'))
      .map(file => `${MAIN_DIRECTORY}/res/${file}`);

    expect(() => paths.forEach(path => readXml(path))).not.toThrow();
  });

  it('bundles every font', () => {
    expect(readdirSync(`${MAIN_DIRECTORY}/assets/fonts`).sort()).toEqual(
      listFontNames(),
    );
  });

  it("uses react-native-video's Media3 version", () => {
    const [, version] = readText(
      'node_modules/react-native-video/android/gradle.properties',
    ).match(/media3Version=(.+)/);

    expect(readText('android/app/build.gradle')).toContain(
      `media3Version = "${version}"`,
    );
  });
});
