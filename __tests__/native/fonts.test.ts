import { readdirSync } from 'node:fs';

import { lightTheme } from '@/theme/theme';

import { readPlist, readText, resolveProjectPath } from './projectFiles';

const THEME_FONT_FILES = Object.values(lightTheme.fonts)
  .map(fontFamily => `${fontFamily}.ttf`)
  .sort();

describe('theme fonts', () => {
  it('are in the source directory of the Gradle syncFonts task', () => {
    const sourceDirectory = readText('android/app/build.gradle').match(
      /"syncFonts", Sync\) {\s+from "(.+)"/,
    )?.[1];
    const fileNames = readdirSync(
      resolveProjectPath(`android/app/${sourceDirectory}`),
    );

    expect(fileNames).toEqual(expect.arrayContaining(THEME_FONT_FILES));
  });

  it('are listed in UIAppFonts', () => {
    expect(readPlist('ios/Tenfold/Info.plist').UIAppFonts).toEqual(
      THEME_FONT_FILES,
    );
  });

  it('are in the Xcode resources build phase', () => {
    const fileNames = readText('ios/Tenfold.xcodeproj/project.pbxproj').match(
      /[\w-]+\.ttf(?= in Resources \*\/,)/g,
    );

    expect(fileNames?.sort()).toEqual(THEME_FONT_FILES);
  });
});
