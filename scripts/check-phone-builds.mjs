// Checks the release configuration and the production bundles. Needs no Apple or Android SDK.
// Usage: node scripts/check-phone-builds.mjs [prebuild] [bundles]. The default is both.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const PREBUILD_INPUTS = ['app.config.ts', 'assets', 'firebase.json', 'package.json'];
const FIREBASE_FILES = {
  GOOGLE_SERVICES_JSON: 'google-services.json',
  GOOGLE_SERVICE_INFO_PLIST: 'GoogleService-Info.plist',
};

const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
];
const EXPECTED_IOS_PERMISSIONS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
];
// expo-dev-launcher adds this key, with a build phase that removes it from release builds.
const IOS_DEBUG_PERMISSION = 'NSLocalNetworkUsageDescription';

const readText = (...segments) => fs.readFileSync(path.join(...segments), 'utf8');
const findMatches = (text, pattern) => text.match(pattern) ?? [];
const sortUnique = (values) => [...new Set(values)].sort();
const formatMegabytes = (byteCount) => `${(byteCount / 1e6).toFixed(2)} MB`;

/** A release build refuses the placeholder project, so this renames it in copies of the files. */
const createReleaseEnvironment = (directory) => {
  const environment = {
    ...process.env,
    APP_VARIANT: 'release',
    API_BASE_URL: 'https://api.example.com',
    CI: '1',
  };
  for (const [variableName, fileName] of Object.entries(FIREBASE_FILES)) {
    const content = readText(ROOT_DIRECTORY, 'dev/firebase', fileName);
    environment[variableName] = path.join(directory, fileName);
    fs.writeFileSync(environment[variableName], content.replaceAll('placeholder', 'build-check'));
  }
  return environment;
};

const runExpo = (args, options) =>
  execFileSync(path.join(ROOT_DIRECTORY, 'node_modules/.bin/expo'), args, {
    encoding: 'utf8',
    ...options,
  });

/** Returns the manifests that Gradle merges into the app's from the linked npm packages. */
const readLibraryManifests = () =>
  Object.keys(JSON.parse(readText(ROOT_DIRECTORY, 'package-lock.json')).packages)
    .filter((directory) => directory.startsWith('node_modules/'))
    .map((directory) =>
      path.join(ROOT_DIRECTORY, directory, 'android/src/main/AndroidManifest.xml'),
    )
    .filter((manifestPath) => fs.existsSync(manifestPath))
    .map((manifestPath) => readText(manifestPath));

const checkAndroidProject = (directory) => {
  const manifest = readText(directory, 'app/src/main/AndroidManifest.xml');
  const allManifests = [manifest, ...readLibraryManifests()].join('\n');
  const tags = findMatches(allManifests, /<uses-permission\s[^>]*>/g);
  const getName = (tag) => tag.match(/android:name="([^"]+)"/)[1];
  const blockedNames = tags.filter((tag) => tag.includes('tools:node="remove"')).map(getName);
  const requestedNames = tags.map(getName).filter((name) => !blockedNames.includes(name));

  assert.deepEqual(sortUnique(requestedNames), EXPECTED_ANDROID_PERMISSIONS);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /android:supportsRtl="true"/);
  assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);
  assert.match(readText(directory, 'app/build.gradle'), /com\.google\.firebase\.crashlytics/);
  console.log(`Android project: ${EXPECTED_ANDROID_PERMISSIONS.length} permissions, as expected`);
};

const checkIosProject = (directory) => {
  const plist = readText(directory, 'Saff/Info.plist');
  const arabicStrings = readText(directory, 'Saff/Supporting/ar.lproj/InfoPlist.strings');
  const findPermissions = (text) =>
    sortUnique(findMatches(text, /NS\w+UsageDescription/g)).filter(
      (key) => key !== IOS_DEBUG_PERMISSION,
    );

  assert.deepEqual(findPermissions(plist), EXPECTED_IOS_PERMISSIONS);
  assert.deepEqual(findPermissions(arabicStrings), EXPECTED_IOS_PERMISSIONS);
  assert.doesNotMatch(plist, /NSAllows\w+<\/key>\s*<true\/>/);
  assert.doesNotMatch(plist, /ExpoLocalization_(supports|forces)RTL/);
  assert.match(readText(directory, 'Saff/AppDelegate.swift'), /FirebaseApp\.configure\(\)/);
  console.log(`iOS project: ${EXPECTED_IOS_PERMISSIONS.length} permissions, as expected`);
};

const checkPrebuild = (temporaryDirectory, env) => {
  const projectDirectory = path.join(temporaryDirectory, 'project');
  for (const name of PREBUILD_INPUTS) {
    fs.cpSync(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  runExpo(['prebuild', '--no-install'], { cwd: projectDirectory, env });
  checkAndroidProject(path.join(projectDirectory, 'android'));
  checkIosProject(path.join(projectDirectory, 'ios'));
};

const checkBundles = (temporaryDirectory, env) => {
  const outputDirectory = path.join(temporaryDirectory, 'export');
  runExpo(['export', '--source-maps', '--output-dir', outputDirectory], {
    cwd: ROOT_DIRECTORY,
    env,
  });
  const getSize = (filePath) => fs.statSync(path.join(outputDirectory, filePath)).size;
  const { fileMetadata } = JSON.parse(readText(outputDirectory, 'metadata.json'));

  for (const platform of ['ios', 'android']) {
    const { bundle, assets } = fileMetadata[platform];
    const { sources } = JSON.parse(readText(outputDirectory, `${bundle}.map`));
    // Also proves that sources are relative to the repository root, as the next check assumes.
    assert.ok(sources.includes('/lib/device/crashReporter.ts'), `${bundle} lacks lib/device`);
    const toolingSources = sources.filter((source) =>
      /^\/(dev|e2e|test)\/|\/__tests__\//.test(source),
    );
    assert.deepEqual(toolingSources, [], `${bundle} includes ${toolingSources.join(', ')}`);

    const assetPaths = sortUnique(assets.map((asset) => asset.path));
    const assetSize = assetPaths.reduce((total, assetPath) => total + getSize(assetPath), 0);
    console.log(
      `${platform} bundle: ${formatMegabytes(getSize(bundle))} of bytecode, ` +
        `${sources.length} modules, ${assetPaths.length} assets of ${formatMegabytes(assetSize)}`,
    );
  }
};

const CHECKS = { prebuild: checkPrebuild, bundles: checkBundles };

const checkNames = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(CHECKS);
for (const name of checkNames) {
  assert.ok(Object.hasOwn(CHECKS, name), `Unknown check "${name}"; expected prebuild or bundles.`);
}

const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'saff-phone-builds-'));
try {
  const environment = createReleaseEnvironment(temporaryDirectory);
  for (const name of checkNames) CHECKS[name](temporaryDirectory, environment);
} finally {
  fs.rmSync(temporaryDirectory, { recursive: true });
}
