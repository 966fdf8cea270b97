const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const SCRIPT_PATH = require.resolve('../../scripts/checkNativeProjects');
const MODULES_DIRECTORY = path.join(__dirname, '..', '..', 'modules');

let projectDirectory;

function writeAppConfig(config) {
  const expo = {
    name: 'Example',
    slug: 'example',
    platforms: ['ios', 'android'],
    ios: { bundleIdentifier: 'com.example.app' },
    android: { package: 'com.example.app' },
    ...config,
  };
  fs.writeFileSync(path.join(projectDirectory, 'app.json'), JSON.stringify({ expo }));
}

function runCheck() {
  return spawnSync(process.execPath, [SCRIPT_PATH, projectDirectory], {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1' },
  });
}

beforeEach(() => {
  projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'native-projects-'));
  fs.cpSync(MODULES_DIRECTORY, path.join(projectDirectory, 'modules'), { recursive: true });
  fs.writeFileSync(path.join(projectDirectory, 'package.json'), '{ "name": "example" }');
  writeAppConfig({});
});

afterEach(() => {
  fs.rmSync(projectDirectory, { recursive: true });
});

test('passes without adding files to the project', () => {
  expect(runCheck()).toMatchObject({ status: 0 });
  expect(fs.readdirSync(projectDirectory)).toEqual(['app.json', 'modules', 'package.json']);
});

test.each([
  ['file-access/ios/FileAccess.podspec', 'Not autolinked on apple: FileAccessModule'],
  ['store-billing/android/build.gradle', 'Not autolinked on android: expo.modules.storebilling'],
])('fails without %s', (relativePath, expectedMessage) => {
  fs.rmSync(path.join(projectDirectory, 'modules', relativePath));

  expect(runCheck()).toMatchObject({ status: 1, stderr: expect.stringContaining(expectedMessage) });
});

test('fails when prebuild fails', () => {
  writeAppConfig({ plugins: ['./plugins/withMissingPlugin'] });

  expect(runCheck()).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('withMissingPlugin'),
  });
});
