// Generates the native projects, which needs no vendor SDK, and checks them, the patches and the bundles of `npm run build`.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, globSync, readFileSync, rmSync } from 'node:fs';
import { XMLParser } from 'fast-xml-parser';
import { checkPatches, syntaxErrors } from './checkPatches';

const PROJECTS = ['apps/mobile/ios', 'apps/mobile/android'];
const HERMES_MAGIC = 'c61fbc03c103191f';

/** Playback, the Wi-Fi address and DAISY Online need these. None of them asks the listener anything. */
const PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
];

const read = (pattern: string) => globSync(pattern).map((path) => readFileSync(path, 'utf8'));

function permissionsIn(manifest: string): { 'android:name': string; 'tools:node'?: string }[] {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    isArray: (name) => name === 'uses-permission',
  });
  return parser.parse(manifest).manifest['uses-permission'] ?? [];
}

async function checkAndroid(): Promise<void> {
  const [manifest = ''] = read('apps/mobile/android/app/src/main/AndroidManifest.xml');
  // Gradle merges the libraries' permissions into the app's, less those that the app removes.
  const all = [
    manifest,
    ...read('node_modules/{expo*,react-native-*,@react-native*/*}/android/src/main/AndroidManifest.xml'),
  ].flatMap(permissionsIn);
  const removed = all.filter((entry) => entry['tools:node'] === 'remove').map((entry) => entry['android:name']);
  const asked = all.map((entry) => entry['android:name']).filter((name) => !removed.includes(name));
  assert.deepEqual(
    [...new Set(asked)].sort(),
    PERMISSIONS.map((name) => `android.permission.${name}`),
  );
  assert.match(manifest, /foregroundServiceType="mediaPlayback"/);
  assert.match(manifest, /allowBackup="false"/);
  assert.match(manifest, /android\.intent\.action\.SEND_MULTIPLE/);

  // An old share must be forgotten before the listeners are told of the activity.
  const [activity = ''] = read('apps/mobile/android/app/src/main/java/**/MainActivity.kt');
  assert.match(activity, /savedInstanceState != null\) setIntent.*super\.onCreate/s);
  assert.deepEqual(await syntaxErrors('MainActivity.kt', activity), []);
}

function checkIos(): void {
  const [plist = ''] = read('apps/mobile/ios/DaisyPlayer/Info.plist');
  assert.match(plist, /<key>UIBackgroundModes<\/key>\s*<array>\s*<string>audio<\/string>\s*<\/array>/);
  assert.deepEqual(plist.match(/NS\w+(?=UsageDescription)/g)?.sort(), [
    'NSLocalNetwork',
    'NSMicrophone',
    'NSPhotoLibrary',
  ]);
}

console.log(`${await checkPatches()} patched native files parse, and each is built from source.`);

for (const platform of ['ios', 'android']) {
  const [bundle] = globSync(`dist/phones/_expo/static/js/${platform}/*.hbc`);
  assert.ok(bundle, `There is no ${platform} bundle. Run npm run build first.`);
  assert.equal(readFileSync(bundle).toString('hex', 0, 8), HERMES_MAGIC);
}

const generated = PROJECTS.filter((folder) => !existsSync(folder));
try {
  execFileSync(process.execPath, ['tools/expo.mjs', 'prebuild', '--no-install'], { stdio: 'inherit' });
  await checkAndroid();
  checkIos();
  console.log('Both bundles are Hermes bytecode, and the native projects ask for nothing unused.');
} finally {
  for (const folder of generated) rmSync(folder, { recursive: true, force: true });
}
