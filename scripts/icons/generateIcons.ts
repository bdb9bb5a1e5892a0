/** Writes the app icons and launch screen logos of both native projects. */
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import initializeCanvasKit from 'canvaskit-wasm';

import { darkColors, lightColors } from '@/theme/colors';

import { VIEWPORT_SIZE } from './logo';
import { type PngOptions, renderPng } from './renderPng';
import { renderVectorDrawable } from './renderVectorDrawable';

const DRAWABLE_DIRECTORY = 'android/app/src/main/res/drawable';
const ASSET_CATALOG_DIRECTORY = 'ios/Tenfold/Images.xcassets';

/** `cropSize` equals the area that an Android launcher mask leaves visible. */
const APP_ICON = { sizePx: 1024, cropSize: 72 };

/** 288 pt, equal to the size of the Android splash screen icon. */
const LAUNCH_LOGO_2X = { sizePx: 576, cropSize: VIEWPORT_SIZE };
const LAUNCH_LOGO_3X = { sizePx: 864, cropSize: VIEWPORT_SIZE };

const ANDROID_DRAWABLE_COLORS: Record<string, string> = {
  'ic_launcher_foreground.xml': lightColors.textOnFill,
  'launch_logo.xml': '@color/accent',
};

const IOS_IMAGES: Record<string, PngOptions> = {
  'AppIcon.appiconset/light.png': {
    ...APP_ICON,
    color: lightColors.textOnFill,
    backgroundColor: lightColors.accent,
  },
  'AppIcon.appiconset/dark.png': { ...APP_ICON, color: darkColors.accent },
  'AppIcon.appiconset/tinted.png': {
    ...APP_ICON,
    color: '#ffffff',
    backgroundColor: '#000000',
  },
  'LaunchLogo.imageset/light@2x.png': {
    ...LAUNCH_LOGO_2X,
    color: lightColors.accent,
  },
  'LaunchLogo.imageset/light@3x.png': {
    ...LAUNCH_LOGO_3X,
    color: lightColors.accent,
  },
  'LaunchLogo.imageset/dark@2x.png': {
    ...LAUNCH_LOGO_2X,
    color: darkColors.accent,
  },
  'LaunchLogo.imageset/dark@3x.png': {
    ...LAUNCH_LOGO_3X,
    color: darkColors.accent,
  },
};

const generateIcons = async (): Promise<void> => {
  for (const [fileName, color] of Object.entries(ANDROID_DRAWABLE_COLORS)) {
    writeFileSync(
      path.join(DRAWABLE_DIRECTORY, fileName),
      renderVectorDrawable(color),
    );
  }

  const canvasKit = await initializeCanvasKit();
  for (const [imagePath, options] of Object.entries(IOS_IMAGES)) {
    writeFileSync(
      path.join(ASSET_CATALOG_DIRECTORY, imagePath),
      renderPng(canvasKit, options),
    );
  }
};

void generateIcons();
