import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const repositoryRoot = path.resolve(__dirname, '..');
const projectRoot = mkdtempSync(path.join(tmpdir(), 'release-configuration-'));

function runExpoTool(script: string, toolArguments: string[]) {
  return execFileSync(
    process.execPath,
    [path.join(repositoryRoot, 'node_modules/expo/bin', script), ...toolArguments],
    {
      cwd: projectRoot,
      encoding: 'utf8',
      stdio: 'pipe',
      env: { ...process.env, APP_VARIANT: '', CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
}

function readProjectFile(relativePath: string) {
  return readFileSync(path.join(projectRoot, relativePath), 'utf8');
}

beforeAll(() => {
  for (const entry of ['app.config.ts', 'package.json', 'assets/icons']) {
    cpSync(path.join(repositoryRoot, entry), path.join(projectRoot, entry), { recursive: true });
  }
  symlinkSync(path.join(repositoryRoot, 'node_modules'), path.join(projectRoot, 'node_modules'), 'junction');
  runExpoTool('cli', ['prebuild', '--no-install']);
}, 240_000);

afterAll(() => rmSync(projectRoot, { recursive: true }));

test('Android requests only the camera and vibration, and has automatic backup off', () => {
  const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
  const declarations = [...manifest.matchAll(/<uses-permission [^>]*android\.permission\.(\w+)[^>]*>/g)];
  const listPermissions = (isRemoved: boolean) =>
    declarations
      .filter(([tag]) => tag.includes('tools:node="remove"') === isRemoved)
      .map(([, name]) => name)
      .sort();

  expect(listPermissions(false)).toEqual(['CAMERA', 'VIBRATE']);
  expect(listPermissions(true)).toEqual(expect.arrayContaining(['INTERNET', 'RECORD_AUDIO']));
  expect(manifest).toContain('android:allowBackup="false"');
});

test('the app manifest decides every permission that a library declares', () => {
  const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
  const libraryManifestPaths = Object.keys(JSON.parse(readProjectFile('package.json')).dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((manifestPath) => existsSync(path.join(projectRoot, manifestPath)));
  const libraryPermissions = libraryManifestPaths.flatMap(
    (manifestPath) => readProjectFile(manifestPath).match(/"android\.permission\.\w+"/g) ?? [],
  );

  expect(libraryPermissions).toContain('"android.permission.INTERNET"');
  expect(libraryPermissions.filter((permission) => !manifest.includes(permission))).toEqual([]);
});

test('the Android build excludes ML Kit', () => {
  const gradleProperties = readProjectFile('android/gradle.properties');
  const autolinking = JSON.parse(runExpoTool('autolinking', ['resolve', '--platform', 'android', '--json']));

  expect(gradleProperties).toContain('expo.camera.barcode-scanner-enabled=false');
  expect(gradleProperties).toContain('expo.camera.document-scanner-enabled=false');
  expect(autolinking.configuration.buildFromSource).toContain('expo-camera');
});

test('iOS asks only for the camera and the photo library', () => {
  const infoPlist = readProjectFile('ios/WallColorVisualizer/Info.plist');

  expect(infoPlist.match(/NS\w+UsageDescription/g)).toEqual([
    'NSCameraUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  expect(infoPlist).toMatch(/<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
});
