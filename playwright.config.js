const { execSync } = require('node:child_process');
const { defineConfig } = require('@playwright/test');

const PREVIEW_PORT = 8090;

function findChromium() {
  const command = 'command -v chromium || command -v chromium-browser || command -v google-chrome';
  try {
    return execSync(command, { encoding: 'utf8' }).trim();
  } catch (error) {
    throw new Error('Chromium is not on PATH; set CHROMIUM_PATH to its executable', {
      cause: error,
    });
  }
}

// PREVIEW_URL selects a running development server instead of the exported preview.
const PREVIEW_URL = process.env.PREVIEW_URL;

module.exports = defineConfig({
  timeout: 120000,
  expect: { timeout: 30000 },
  fullyParallel: true,
  workers: 3,
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL ?? `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30000,
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.js' },
    { name: 'screenshots', testDir: 'e2e/screenshots', testMatch: '*.screens.js' },
    { name: 'bench', testDir: 'bench', testMatch: '*.bench.js', timeout: 900000 },
  ],
  webServer: PREVIEW_URL
    ? undefined
    : {
        command: `npx expo serve dev/dist --port ${PREVIEW_PORT}`,
        port: PREVIEW_PORT,
      },
});
