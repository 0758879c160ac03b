// Generates the native projects in a temporary copy and checks what the config plugins wrote.
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { reportCheck, reportListCheck } from './checkReport';
import { createTemporaryDirectory, PROJECT_DIRECTORY, runExpo } from './expoCli';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'plugins', 'assets/images'];

const directory = createTemporaryDirectory();

function readOutput(relativePath: string): string {
  return readFileSync(path.join(directory, relativePath), 'utf8');
}

/** Returns the first capture group of every match. */
function findAll(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match[1] ?? '');
}

function checkAndroidProject(): void {
  const manifest = readOutput('android/app/src/main/AndroidManifest.xml');
  reportListCheck(
    'Android requests the camera, and no microphone, location or storage',
    findAll(manifest, /<uses-permission(?![^>]*"remove") android:name="[\w.]+\.(\w+)"/g),
    ['CAMERA', 'INTERNET', 'MODIFY_AUDIO_SETTINGS', 'VIBRATE'],
  );
  reportListCheck(
    "Android removes libraries' storage permissions",
    findAll(manifest, /\.(\w+_STORAGE)"[^>]*tools:node="remove"/g),
    ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'],
  );
  reportCheck('Android launches in portrait', manifest.includes('screenOrientation="portrait"'));
  reportCheck('Android may load OpenCL for the GPU delegate', manifest.includes('libOpenCL.so'));
  reportCheck(
    'Android needs API level 26',
    readOutput('android/gradle.properties').includes('android.minSdkVersion=26'),
  );
  reportCheck(
    'Android builds the resize plugin for 16 KB pages',
    readOutput('android/build.gradle').includes('-DANDROID_SUPPORT_FLEXIBLE_PAGE_SIZES=ON'),
  );
}

function checkIosProject(): void {
  const infoPlist = readOutput('ios/Upcount/Info.plist');
  const podfile = readOutput('ios/Podfile');
  // expo-dev-client adds the local network description and strips it from release builds.
  reportListCheck(
    'iOS requests the camera, and no microphone, location or photos',
    findAll(infoPlist, /<key>NS(\w+)UsageDescription</g),
    ['Camera', 'LocalNetwork'],
  );
  reportListCheck(
    'iOS supports both landscapes',
    findAll(infoPlist, /<string>UIInterfaceOrientationLandscape(\w+)</g),
    ['Left', 'Right'],
  );
  reportCheck(
    'iOS launches in portrait',
    infoPlist.includes('>UIInterfaceOrientationMaskPortrait<'),
  );
  reportCheck('iOS has no background mode', !infoPlist.includes('UIBackgroundModes'));
  reportCheck(
    'iOS has no push entitlement',
    !readOutput('ios/Upcount/Upcount.entitlements').includes('aps-environment'),
  );
  reportCheck('iOS builds the Core ML delegate', podfile.includes('$EnableCoreMLDelegate=true'));
  reportCheck('iOS links no location API', /\$VCEnableLocation ?= ?false/.test(podfile));
}

for (const input of PREBUILD_INPUTS) {
  cpSync(path.join(PROJECT_DIRECTORY, input), path.join(directory, input), { recursive: true });
}
symlinkSync(
  path.join(PROJECT_DIRECTORY, 'node_modules'),
  path.join(directory, 'node_modules'),
  'junction',
);
runExpo(['prebuild', '--no-install'], directory);
checkAndroidProject();
checkIosProject();
