// Checks the permissions in the generated Info.plist and AndroidManifest.xml.
const assert = require('node:assert/strict');
const { execSync } = require('node:child_process');

const EXPECTED_ANDROID_PERMISSIONS = [
  'CAMERA',
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];

const EXPECTED_IOS_PERMISSIONS = [
  'Camera',
  'FaceID',
  'Microphone',
  'PhotoLibraryAdd',
  'PhotoLibrary',
  'SpeechRecognition',
];

// expo-dev-client adds this key, and a build phase that removes it from release builds.
const DEVELOPMENT_KEY = 'NSLocalNetworkUsageDescription';

const config = JSON.parse(
  execSync('npx expo config --type introspect --json', { encoding: 'utf8' }),
);
const { android, ios } = config._internal.modResults;

const androidPermissions = android.manifest.manifest['uses-permission']
  .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
  .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));
assert.deepEqual(androidPermissions.sort(), EXPECTED_ANDROID_PERMISSIONS);
assert.equal(android.manifest.manifest.application[0].$['android:allowBackup'], 'false');

const purposeKeys = Object.keys(ios.infoPlist).filter(
  (key) => key.endsWith('UsageDescription') && key !== DEVELOPMENT_KEY,
);
const expectedKeys = EXPECTED_IOS_PERMISSIONS.map((name) => `NS${name}UsageDescription`);
assert.deepEqual(purposeKeys.sort(), expectedKeys);
for (const key of purposeKeys) {
  assert.match(ios.infoPlist[key], /^Quarter Turn /, `${key} has a library's default text`);
}

console.log('The generated manifests have the expected permissions');
