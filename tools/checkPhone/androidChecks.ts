import assert from 'node:assert/strict';
import path from 'node:path';

import { displayName, name as componentName } from '../../app.json';
import { version } from '../../package.json';
import type { Check } from './Check';
import {
  APPLICATION_ID,
  assertFileContains,
  findXmlElements,
  listFiles,
  readText,
} from './project';

const BUILD_SCRIPT = 'android/app/build.gradle';
const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const RESOURCE_DIRECTORY = 'android/app/src/main/res';

const REMOVED_PERMISSIONS = [
  'INTERNET',
  'ACCESS_NETWORK_STATE',
  'READ_PHONE_STATE',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
];

/** Returns the permissions of `sourceSet` whose `tools:node` attribute equals `mergeRule`. */
function listPermissions(sourceSet: string, mergeRule?: string): string[] {
  return findXmlElements(`android/app/src/${sourceSet}/AndroidManifest.xml`, 'uses-permission')
    .filter(permission => permission['tools:node'] === mergeRule)
    .map(permission => permission['android:name'].replace('android.permission.', ''));
}

/** Returns the resources that `filePath` defines, in the form `@type/name`. */
function listDefinedResources(filePath: string): string[] {
  const { dir, name } = path.parse(filePath);
  const [directoryType] = path.basename(dir).split('-');
  if (directoryType !== 'values') {
    return [`@${directoryType}/${name}`];
  }
  return ['color', 'string', 'style'].flatMap(type =>
    findXmlElements(filePath, type).map(element => `@${type}/${element.name}`),
  );
}

export const ANDROID_CHECKS: Check[] = [
  {
    description: 'Android: name, application id and version',
    run() {
      assertFileContains(
        BUILD_SCRIPT,
        `applicationId "${APPLICATION_ID}"`,
        `versionName "${version}"`,
      );
      assertFileContains(`${RESOURCE_DIRECTORY}/values/strings.xml`, `"app_name">${displayName}<`);
      assertFileContains(
        `android/app/src/main/java/${APPLICATION_ID.replaceAll('.', '/')}/MainActivity.kt`,
        `getMainComponentName(): String = "${componentName}"`,
      );
    },
  },
  {
    description: 'Android: the main manifest requests only CAMERA',
    run: () => assert.deepEqual(listPermissions('main'), ['CAMERA']),
  },
  {
    description: 'Android: the debug manifest requests INTERNET for Metro',
    run: () => assert.deepEqual(listPermissions('debug'), ['INTERNET']),
  },
  {
    description: 'Android: the release manifest removes INTERNET and other merged permissions',
    run: () => assert.deepEqual(listPermissions('release', 'remove'), REMOVED_PERMISSIONS),
  },
  {
    description: 'Android: backup and device transfer are off',
    run() {
      const [application] = findXmlElements(MAIN_MANIFEST, 'application');
      assert.equal(application['android:allowBackup'], 'false');
      const rulesName = application['android:dataExtractionRules'].replace('@', '');
      const exclusions = findXmlElements(`${RESOURCE_DIRECTORY}/${rulesName}.xml`, 'exclude');
      assert.equal(exclusions.filter(({ domain }) => domain === 'database').length, 2);
    },
  },
  {
    description: 'Android: the adaptive icon has background, foreground and monochrome layers',
    run() {
      const iconPath = `${RESOURCE_DIRECTORY}/mipmap-anydpi-v26/ic_launcher.xml`;
      for (const layer of ['background', 'foreground', 'monochrome']) {
        assert.equal(findXmlElements(iconPath, layer).length, 1, `${iconPath} has no ${layer}.`);
      }
    },
  },
  {
    description: 'Android: every referenced icon, splash image, color and theme exists',
    run() {
      const definedResources = listFiles(RESOURCE_DIRECTORY).flatMap(listDefinedResources);
      const undefinedResources = listFiles('android/app/src')
        .filter(filePath => filePath.endsWith('.xml'))
        // AppCompat defines the resources with the abc_ prefix.
        .flatMap(filePath => readText(filePath).match(/@\w+\/(?!abc_)\w+/g) ?? [])
        .filter(reference => !definedResources.includes(reference));
      assert.deepEqual(undefinedResources, []);
    },
  },
  {
    description: 'Android: the build copies the fonts and the sounds',
    run() {
      const script = readText(BUILD_SCRIPT);
      assert.match(script, /assets\/fonts"\) {\s+include "\*.ttf"\s+into "assets\/fonts"/);
      assert.match(script, /assets\/sounds"\) {\s+include "\*.wav"\s+into "res\/raw"/);
      assertFileContains(BUILD_SCRIPT, 'dependsOn copySharedAssets', 'assets.srcDir', 'res.srcDir');
    },
  },
  {
    description: 'Android: edge-to-edge, storage size and camera options',
    run: () =>
      assertFileContains(
        'android/gradle.properties',
        'edgeToEdgeEnabled=true',
        'AsyncStorage_db_size_in_MB=',
        'VisionCamera_enableCodeScanner=false',
      ),
  },
];
