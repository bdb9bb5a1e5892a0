import { existsSync } from 'node:fs';

import { dependencies } from '../../package.json';
import {
  readPlist,
  readText,
  readXmlElements,
  resolveProjectPath,
} from './projectFiles';

const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const RELEASE_MANIFEST = 'android/app/src/release/AndroidManifest.xml';

type Permission = { name: string | null; isRemoved: boolean };

const readPermissions = (manifestPath: string): Permission[] =>
  readXmlElements(manifestPath, 'uses-permission').map(element => ({
    name: element.getAttribute('android:name'),
    isRemoved: element.getAttribute('tools:node') === 'remove',
  }));

const listRemovedPermissions = (): Permission['name'][] =>
  [MAIN_MANIFEST, RELEASE_MANIFEST]
    .flatMap(readPermissions)
    .filter(permission => permission.isRemoved)
    .map(permission => permission.name);

const listLibraryManifests = (): string[] =>
  Object.keys(dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(manifestPath => existsSync(resolveProjectPath(manifestPath)));

describe('Android release build', () => {
  it('removes the network, storage and phone state permissions', () => {
    expect(listRemovedPermissions().sort()).toEqual([
      'android.permission.INTERNET',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_PHONE_STATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('requests only CAMERA and VIBRATE, including library manifests', () => {
    const removedNames = listRemovedPermissions();
    const requestedNames = [
      MAIN_MANIFEST,
      RELEASE_MANIFEST,
      ...listLibraryManifests(),
    ]
      .flatMap(readPermissions)
      .map(permission => permission.name)
      .filter(name => !removedNames.includes(name));

    expect(new Set(requestedNames)).toEqual(
      new Set(['android.permission.CAMERA', 'android.permission.VIBRATE']),
    );
  });

  it.each([
    ['android:allowBackup', 'false'],
    ['android:fullBackupContent', 'false'],
    ['android:dataExtractionRules', '@xml/data_extraction_rules'],
  ])('sets %s to %s', (attributeName, expected) => {
    const [application] = readXmlElements(MAIN_MANIFEST, 'application');

    expect(application?.getAttribute(attributeName)).toBe(expected);
  });

  it.each(['cloud-backup', 'device-transfer'])(
    'excludes the app data domains from %s',
    tagName => {
      const [section] = readXmlElements(
        'android/app/src/main/res/xml/data_extraction_rules.xml',
        tagName,
      );
      const excludedDomains = Array.from(
        section?.getElementsByTagName('exclude') ?? [],
      )
        .filter(rule => rule.getAttribute('path') === '.')
        .map(rule => rule.getAttribute('domain'));

      expect(excludedDomains).toEqual(
        expect.arrayContaining([
          'root',
          'file',
          'database',
          'sharedpref',
          'external',
        ]),
      );
    },
  );
});

describe('iOS build', () => {
  it('has usage descriptions for the camera and the photo library only', () => {
    const descriptions = Object.entries(
      readPlist('ios/Tenfold/Info.plist'),
    ).filter(([key]) => key.endsWith('UsageDescription'));

    expect(Object.fromEntries(descriptions)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('plates'),
      NSPhotoLibraryAddUsageDescription: expect.stringContaining('report card'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('plate photos'),
    });
  });

  it('compiles only the camera permission handler', () => {
    expect(readText('ios/Podfile')).toMatch(
      /^setup_permissions\(\['Camera'\]\)$/m,
    );
  });

  it('declares no tracking and no collected data', () => {
    expect(readPlist('ios/Tenfold/PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });
});
