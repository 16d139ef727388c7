// Checks the output of `npm run export:phone`, and the native configuration under the same settings.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { ROOT_DIRECTORY } from '../support/paths';

const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/mobile');
const MAX_ANDROID_BYTES = 7_000_000;

const getExportPath = (file: string) => path.join(APP_DIRECTORY, 'dist', file);
const readExportJson = (file: string) => JSON.parse(readFileSync(getExportPath(file), 'utf8'));

const { fileMetadata } = readExportJson('metadata.json');
const { android, ios } = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: APP_DIRECTORY,
    env: { ...process.env, NODE_ENV: 'production' },
    encoding: 'utf8',
  }),
)._internal.modResults;

type ManifestElement = { $: Record<string, string> };

for (const platform of ['android', 'ios']) {
  test(`the ${platform} bundle contains nothing from dev/ or test/`, () => {
    const sources: string[] = readExportJson(`${fileMetadata[platform].bundle}.map`).sources;
    const ownSources = sources.filter((source) => !source.includes('node_modules'));

    assert.ok(ownSources.some((source) => source.endsWith('src/App.tsx')));
    assert.deepEqual(
      ownSources.filter((source) => /(^|\/)(dev|test|e2e)\/|\.test\./.test(source)),
      [],
    );
  });
}

test('the Android bundle and its assets are at most 7.0 MB', (context) => {
  const { bundle, assets } = fileMetadata.android;
  const files = new Set<string>([bundle, ...assets.map((asset: { path: string }) => asset.path)]);

  const totalBytes = [...files].reduce((sum, file) => sum + statSync(getExportPath(file)).size, 0);

  context.diagnostic(`${totalBytes} bytes`);
  assert.ok(totalBytes <= MAX_ANDROID_BYTES);
});

test('the Android manifest asks only for the permissions in use', () => {
  const permissions = android.manifest.manifest['uses-permission']
    .filter(({ $ }: ManifestElement) => $['tools:node'] !== 'remove')
    .map(({ $ }: ManifestElement) => $['android:name'].replace('android.permission.', ''));

  assert.deepEqual(permissions.sort(), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'VIBRATE',
  ]);
});

test('both platforms receive their maps key', () => {
  const androidKey = android.manifest.manifest.application[0]['meta-data'].find(
    ({ $ }: ManifestElement) => $['android:name'] === 'com.google.android.geo.API_KEY',
  );

  assert.equal(androidKey.$['android:value'], process.env.GOOGLE_MAPS_ANDROID_API_KEY);
  assert.equal(ios.infoPlist.GMSApiKey, process.env.GOOGLE_MAPS_IOS_API_KEY);
});

test('iOS explains each permission in use in the words of the app', () => {
  for (const name of ['Camera', 'LocationWhenInUse', 'PhotoLibrary']) {
    assert.match(ios.infoPlist[`NS${name}UsageDescription`], /^Soako uses /);
  }
});

test('iOS has the motion text that App Store Connect requires for expo-location', () => {
  assert.match(ios.infoPlist.NSMotionUsageDescription, /^Soako /);
});

test('iOS refuses plain HTTP outside the local network', () => {
  assert.equal(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
});
