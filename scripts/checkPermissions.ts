// Generates both native projects outside the work tree, and checks what they ask of the phone.
import { XMLParser } from 'fast-xml-parser';
import assert from 'node:assert/strict';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY } from './directories';
import { runExpo } from './runExpo';
import { withTemporaryDirectory } from './withTemporaryDirectory';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets'];
const PLACEHOLDER_KEYS = {
  GOOGLE_MAPS_IOS_API_KEY: 'placeholder-ios-key',
  GOOGLE_MAPS_ANDROID_API_KEY: 'placeholder-android-key',
};

const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.INTERNET',
  'android.permission.VIBRATE',
];
const EXPECTED_IOS_PERMISSIONS = ['NSLocationWhenInUseUsageDescription'];

const xmlParser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' });

function readXml(filePath: string) {
  return xmlParser.parse(readFileSync(filePath, 'utf8'));
}

function checkAndroidManifest(filePath: string): void {
  const { manifest } = readXml(filePath);
  const declarations: Record<string, string>[] = manifest['uses-permission'];
  const permissions = declarations
    .filter((declaration) => declaration['tools:node'] !== 'remove')
    .map((declaration) => declaration['android:name']);
  assert.deepEqual(permissions.sort(), EXPECTED_ANDROID_PERMISSIONS);
  assert.equal(manifest.application['android:allowBackup'], 'false', 'allowBackup must be false');
  console.log(`android: ${permissions.join(', ')}; backup off`);
}

function checkInfoPlist(filePath: string): void {
  const keys: string[] = readXml(filePath).plist.dict.key;
  const permissions = keys.filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(permissions.sort(), EXPECTED_IOS_PERMISSIONS);
  assert(!keys.includes('UIBackgroundModes'), 'Info.plist must not declare UIBackgroundModes');
  console.log(`ios: ${permissions.join(', ')}; no background modes`);
}

void withTemporaryDirectory(async (directory) => {
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_DIRECTORY, name), path.join(directory, name), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'));
  const exitCode = await runExpo(directory, ['prebuild', '--no-install'], PLACEHOLDER_KEYS);
  assert.equal(exitCode, 0, `expo prebuild exited with code ${exitCode}`);

  checkAndroidManifest(path.join(directory, 'android/app/src/main/AndroidManifest.xml'));
  checkInfoPlist(path.join(directory, 'ios/Mistlight/Info.plist'));
});
