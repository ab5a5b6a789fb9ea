import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import { displayName, name as componentName } from '../../app.json';
import { version } from '../../package.json';
import type { Check } from './Check';
import {
  APPLICATION_ID,
  assertFileContains,
  findXmlElements,
  FONT_PATHS,
  readText,
  SOUND_PATHS,
} from './project';
import { listBuildPhaseFiles, listBuildSettingValues, readPlist } from './xcodeProject';

const APP_DIRECTORY = 'ios/Fullrep';
const INFO_PLIST = `${APP_DIRECTORY}/Info.plist`;

function assertInBuildPhase(phase: 'Sources' | 'Resources', filePaths: string[]): void {
  const phaseFiles = listBuildPhaseFiles(phase);
  for (const filePath of filePaths) {
    assert(phaseFiles.includes(filePath), `${filePath} is not in the ${phase} build phase.`);
  }
}

function listCatalogImages(assetName: string): string[] {
  const directory = `${APP_DIRECTORY}/Images.xcassets/${assetName}`;
  const contents: { images: { filename: string }[] } = JSON.parse(
    readText(`${directory}/Contents.json`),
  );
  return contents.images.map(({ filename }) => `${directory}/${filename}`);
}

function assertFilesExist(filePaths: string[]): void {
  for (const filePath of filePaths) {
    assert(existsSync(filePath), `${filePath} does not exist.`);
  }
}

export const IOS_CHECKS: Check[] = [
  {
    description: 'iOS: name, bundle id and version',
    run() {
      assert.equal(readPlist(INFO_PLIST).CFBundleDisplayName, displayName);
      assert.deepEqual(listBuildSettingValues('PRODUCT_BUNDLE_IDENTIFIER'), [APPLICATION_ID]);
      assert.deepEqual(listBuildSettingValues('MARKETING_VERSION'), [version]);
    },
  },
  {
    description: 'iOS: every source and resource of the Xcode project exists',
    run: () =>
      assertFilesExist([...listBuildPhaseFiles('Sources'), ...listBuildPhaseFiles('Resources')]),
  },
  {
    description: 'iOS: every font and sound is registered',
    run() {
      assertInBuildPhase('Resources', [...FONT_PATHS, ...SOUND_PATHS]);
      const fontFileNames = FONT_PATHS.map(fontPath => path.basename(fontPath));
      assert.deepEqual(readPlist(INFO_PLIST).UIAppFonts, fontFileNames);
    },
  },
  {
    description: 'iOS: the app icon is 1024 px and has no alpha channel',
    async run() {
      const [iconName] = listBuildSettingValues('ASSETCATALOG_COMPILER_APPICON_NAME');
      const [iconPath] = listCatalogImages(`${iconName}.appiconset`);
      const { width, height, hasAlpha } = await sharp(iconPath).metadata();
      assert.deepEqual({ width, height, hasAlpha }, { width: 1024, height: 1024, hasAlpha: false });
    },
  },
  {
    description: 'iOS: the launch screen is registered, has its image and is the splash',
    run() {
      const storyboardName = readPlist(INFO_PLIST).UILaunchStoryboardName;
      const storyboardPath = `${APP_DIRECTORY}/${storyboardName}.storyboard`;
      assertInBuildPhase('Resources', [storyboardPath]);
      const [imageView] = findXmlElements(storyboardPath, 'imageView');
      assertFilesExist(listCatalogImages(`${imageView.image}.imageset`));
      assertFileContains(
        `${APP_DIRECTORY}/AppDelegate.swift`,
        `initWithStoryboard("${storyboardName}"`,
      );
    },
  },
  {
    description: 'iOS: the scene delegate is registered and starts React Native',
    run() {
      const sourcePath = `${APP_DIRECTORY}/SceneDelegate.swift`;
      const sceneManifest = JSON.stringify(readPlist(INFO_PLIST).UIApplicationSceneManifest);
      assert.match(sceneManifest, /\$\(PRODUCT_MODULE_NAME\)\.SceneDelegate/);
      assertInBuildPhase('Sources', [sourcePath]);
      assertFileContains(sourcePath, `withModuleName: "${componentName}"`);
    },
  },
  {
    description: 'iOS: portrait is first, and both landscape orientations are allowed',
    run: () =>
      assert.deepEqual(readPlist(INFO_PLIST).UISupportedInterfaceOrientations, [
        'UIInterfaceOrientationPortrait',
        'UIInterfaceOrientationLandscapeLeft',
        'UIInterfaceOrientationLandscapeRight',
      ]),
  },
  {
    description: 'iOS: the camera is the only permission',
    run() {
      const keys = Object.keys(readPlist(INFO_PLIST));
      const usageKeys = keys.filter(key => key.endsWith('UsageDescription'));
      assert.deepEqual(usageKeys, ['NSCameraUsageDescription']);
      assertFileContains(
        'ios/Podfile',
        "setup_permissions(['Camera'])",
        '$VCEnableLocation = false',
      );
    },
  },
  {
    description: 'iOS: the privacy manifest declares no tracking and no collected data',
    run() {
      const manifestPath = `${APP_DIRECTORY}/PrivacyInfo.xcprivacy`;
      const manifest = readPlist(manifestPath);
      assertInBuildPhase('Resources', [manifestPath]);
      assert.equal(manifest.NSPrivacyTracking, false);
      assert.deepEqual(manifest.NSPrivacyCollectedDataTypes, []);
    },
  },
  {
    description: 'iOS: stored data is excluded from backup',
    run: () => assert.equal(readPlist(INFO_PLIST).RCTAsyncStorageExcludeFromBackup, true),
  },
];
