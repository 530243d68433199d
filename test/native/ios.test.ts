import {existsSync, readdirSync} from 'node:fs';
import path from 'node:path';
import plist from 'plist';
import sharp from 'sharp';
import xcode from 'xcode';
import {version} from '../../package.json';
import {listFontNames, readText, readXml} from './projectFiles';

const info = plist.parse(readText('ios/Sixprime/Info.plist'));
const privacyManifest = plist.parse(
  readText('ios/Sixprime/PrivacyInfo.xcprivacy'),
);
const project = xcode
  .project('ios/Sixprime.xcodeproj/project.pbxproj')
  .parseSync();

/** Returns the paths, relative to ios/, of the files in a build phase. */
const listPhasePaths = phase =>
  phase.files.map(({value}) => {
    const {fileRef} = project.pbxBuildFileSection()[value];
    return project.pbxFileReferenceSection()[fileRef].path.replaceAll('"', '');
  });

const listPhaseNames = phase =>
  listPhasePaths(phase)
    .map(file => path.basename(file))
    .sort();

describe('the iOS project', () => {
  it('compiles every source file', () => {
    const sourceNames = readdirSync('ios/Sixprime').filter(name =>
      /\.(swift|mm)$/.test(name),
    );

    expect(listPhaseNames(project.pbxSourcesBuildPhaseObj())).toEqual(
      sourceNames.sort(),
    );
  });

  it('copies the fonts, the icon and the privacy manifest', () => {
    expect(listPhaseNames(project.pbxResourcesBuildPhaseObj())).toEqual(
      expect.arrayContaining([
        ...listFontNames(),
        'Images.xcassets',
        'PrivacyInfo.xcprivacy',
      ]),
    );
  });

  it('copies only files that exist', () => {
    const paths = listPhasePaths(project.pbxResourcesBuildPhaseObj());

    expect(paths.filter(file => !existsSync(`ios/${file}`))).toEqual([]);
  });

  it('registers every font', () => {
    expect([...info.UIAppFonts].sort()).toEqual(listFontNames());
  });

  it.each(['Debug', 'Release'])(
    "has the app's id and package.json's version in %s",
    configuration => {
      const getSetting = name => project.getBuildProperty(name, configuration);

      expect(getSetting('PRODUCT_BUNDLE_IDENTIFIER')).toBe(
        '"app.sixprime.camera"',
      );
      expect(getSetting('MARKETING_VERSION')).toBe(version);
    },
  );

  it('explains each permission, and no other', () => {
    const keys = Object.keys(info).filter(
      key => key.endsWith('UsageDescription') && info[key] !== '',
    );

    expect(keys).toEqual([
      'NSCameraUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('allows the landscape orientations of the Viewer and the Slideshow', () => {
    expect(info.UISupportedInterfaceOrientations).toEqual([
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationLandscapeLeft',
      'UIInterfaceOrientationLandscapeRight',
    ]);
  });

  it('lets react-native-navigation hide the status bar per screen', () => {
    expect(info.UIViewControllerBasedStatusBarAppearance).toBe(true);
  });

  it('forbids cleartext traffic to the internet', () => {
    expect(info.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  it('declares its reason for reading the free disk space', () => {
    expect(privacyManifest.NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
      NSPrivacyAccessedAPITypeReasons: expect.arrayContaining(['E174.1']),
    });
  });

  it('has a black launch screen', () => {
    const [scene] = readXml('ios/Sixprime/LaunchScreen.storyboard').document[0]
      .scenes[0].scene;

    expect(scene.objects[0].viewController[0].view[0].color).toMatchObject([
      {red: '0.0', green: '0.0', blue: '0.0'},
    ]);
  });

  it('has the opaque 1024 px icon that the App Store requires', async () => {
    const icon = sharp(
      'ios/Sixprime/Images.xcassets/AppIcon.appiconset/AppIcon.png',
    );

    expect(await icon.metadata()).toMatchObject({
      width: 1024,
      height: 1024,
      hasAlpha: false,
    });
  });
});
