import { Buffer } from 'node:buffer';
import { mkdirSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import { ANDROID_SPLASH_SIZE_DP, ARTWORK, SPLASH_LOGO_SIZE_DP } from './artwork';

const ADAPTIVE_ICON_SIZE_DP = 108;

/** Android scales these xxxhdpi images (4 px per dp) down for other densities. */
const ANDROID_SCALE = 4;
const ANDROID_MIPMAPS = 'android/app/src/main/res/mipmap-xxxhdpi';
const ANDROID_DRAWABLES = 'android/app/src/main/res/drawable-xxxhdpi';
const IOS_CATALOG = 'ios/Fullrep/Images.xcassets';

async function writePng(outputPath: string, svg: string, sizePx: number): Promise<void> {
  const image = sharp(Buffer.from(svg)).resize(sizePx, sizePx);
  // App Store Connect rejects an icon that has an alpha channel.
  const { isOpaque } = await image.stats();
  mkdirSync(path.dirname(outputPath), { recursive: true });
  await (isOpaque ? image.removeAlpha() : image).png({ compressionLevel: 9 }).toFile(outputPath);
  console.log(`${outputPath} (${sizePx} px)`);
}

async function generateIcons(): Promise<void> {
  await writePng('assets/icon/icon.png', ARTWORK.appIcon, 512);
  await writePng('assets/icon/logo.png', ARTWORK.logo, SPLASH_LOGO_SIZE_DP * 3);

  await writePng(`${IOS_CATALOG}/AppIcon.appiconset/AppIcon.png`, ARTWORK.appIcon, 1024);
  for (const scale of [2, 3]) {
    const outputPath = `${IOS_CATALOG}/SplashLogo.imageset/SplashLogo@${scale}x.png`;
    await writePng(outputPath, ARTWORK.logo, SPLASH_LOGO_SIZE_DP * scale);
  }

  const adaptiveLayers = {
    background: ARTWORK.adaptiveBackground,
    foreground: ARTWORK.adaptiveForeground,
    monochrome: ARTWORK.adaptiveMonochrome,
  };
  for (const [layerName, svg] of Object.entries(adaptiveLayers)) {
    const outputPath = `${ANDROID_MIPMAPS}/ic_launcher_${layerName}.png`;
    await writePng(outputPath, svg, ADAPTIVE_ICON_SIZE_DP * ANDROID_SCALE);
  }
  const splashPath = `${ANDROID_DRAWABLES}/splash_logo.png`;
  await writePng(splashPath, ARTWORK.androidSplash, ANDROID_SPLASH_SIZE_DP * ANDROID_SCALE);
}

generateIcons();
