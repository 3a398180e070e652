import assert from 'node:assert/strict';
import { cpSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { after, before, test } from 'node:test';
import configPlugins from 'expo/config-plugins.js';
import { createTemporaryDirectory, runCleanups } from '../support/cleanups.js';
import { runExpo } from './runExpo.js';

const PREBUILD_INPUTS = ['package.json', 'app.json', 'app.config.cjs', 'plugins', 'assets'];

// `expo prebuild` edits package.json, so it runs on a copy.
const projectDirectory = await createTemporaryDirectory('qistwar-prebuild-');
// It also leaves its unpacked template in the temporary directory.
process.env.TMPDIR = await createTemporaryDirectory('qistwar-template-');
const getAndroidPath = (fileName) => path.join(projectDirectory, 'android', fileName);
let manifest;

before(async () => {
  for (const name of PREBUILD_INPUTS) {
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  writeFileSync(path.join(projectDirectory, '.env'), 'PUBLIC_URL=https://qistwar.test');
  runExpo('prebuild', projectDirectory, '--platform=android', '--no-install');
  const manifestPath = getAndroidPath('app/src/main/AndroidManifest.xml');
  ({ manifest } =
    await configPlugins.AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath));
});

after(runCleanups);

test('the manifest requests only the permissions that the app uses', () => {
  const permissions = manifest['uses-permission']
    .filter((element) => element.$['tools:node'] !== 'remove')
    .map((element) => element.$['android:name'].replace('android.permission.', ''));
  assert.deepEqual(permissions.sort(), [
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CAMERA',
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('the manifest forbids backup', () => {
  assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
});

test('the manifest forbids cleartext traffic', () => {
  assert.equal(manifest.application[0].$['android:usesCleartextTraffic'], 'false');
});

test('AsyncStorage has room for the offline book', () => {
  assert.match(
    readFileSync(getAndroidPath('gradle.properties'), 'utf8'),
    /^AsyncStorage_db_size_in_MB=64$/m,
  );
});

test('a release is signed with the release key', () => {
  const buildScript = readFileSync(getAndroidPath('app/build.gradle'), 'utf8');
  const lastAssignment = buildScript.match(/\S*signingConfig signingConfigs\.\w+/g).at(-1);
  assert.equal(lastAssignment, 'buildTypes.release.signingConfig signingConfigs.release');
});
