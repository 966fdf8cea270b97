// Usage: node scripts/checkNativeProjects.js [PROJECT_DIRECTORY]
// Checks that every local module autolinks on its platforms and that `expo prebuild` passes.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const REPOSITORY_DIRECTORY = path.join(__dirname, '..');
const NODE_MODULES_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'node_modules');
const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'plugins'];

function runTool(name, args, directory) {
  return execFileSync(path.join(NODE_MODULES_DIRECTORY, '.bin', name), args, {
    cwd: directory,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { ...process.env, CI: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

function listDeclaredClasses(projectDirectory, platform) {
  const modulesDirectory = path.join(projectDirectory, 'modules');
  return fs
    .readdirSync(modulesDirectory, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => require(path.join(modulesDirectory, entry.name, 'expo-module.config.json')))
    .flatMap((config) => config[platform]?.modules ?? []);
}

function listLinkedClasses(projectDirectory, platform) {
  const args = ['resolve', '--platform', platform, '--json'];
  const { modules } = JSON.parse(runTool('expo-modules-autolinking', args, projectDirectory));
  if (platform === 'apple') {
    return modules.flatMap((entry) => entry.modules).map((entry) => entry.class);
  }
  return modules
    .flatMap((entry) => entry.projects ?? [])
    .flatMap((project) => project.modules)
    .map((entry) => entry.classifier);
}

function checkAutolinking(projectDirectory, platform) {
  const declaredClasses = listDeclaredClasses(projectDirectory, platform);
  const linkedClasses = listLinkedClasses(projectDirectory, platform);
  const missingClasses = declaredClasses.filter((name) => !linkedClasses.includes(name));
  if (missingClasses.length > 0) {
    throw new Error(`Not autolinked on ${platform}: ${missingClasses.join(', ')}`);
  }
  console.log(`Autolinked on ${platform}: ${declaredClasses.join(', ')}`);
}

/** Runs in a temporary copy, because prebuild writes ios/ and android/ and edits package.json. */
function checkPrebuild(projectDirectory) {
  const copyDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'quarter-turn-prebuild-'));
  try {
    const names = fs.readdirSync(projectDirectory).filter((name) => PREBUILD_INPUTS.includes(name));
    for (const name of names) {
      const sourcePath = path.join(projectDirectory, name);
      fs.cpSync(sourcePath, path.join(copyDirectory, name), { recursive: true });
    }
    fs.symlinkSync(NODE_MODULES_DIRECTORY, path.join(copyDirectory, 'node_modules'));
    runTool('expo', ['prebuild', '--no-install'], copyDirectory);
    console.log('expo prebuild passed');
  } finally {
    fs.rmSync(copyDirectory, { recursive: true });
  }
}

const projectDirectory = path.resolve(process.argv[2] ?? REPOSITORY_DIRECTORY);
checkAutolinking(projectDirectory, 'apple');
checkAutolinking(projectDirectory, 'android');
checkPrebuild(projectDirectory);
