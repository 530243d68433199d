const {execSync} = require('node:child_process');
const {defineConfig} = require('@playwright/test');

const port = process.env.PREVIEW_PORT ?? '8090';
const baseURL = `http://127.0.0.1:${port}`;

const findChromium = () => {
  try {
    return execSync('command -v chromium || command -v chromium-browser')
      .toString()
      .trim();
  } catch {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH.',
    );
  }
};

const createProject = (name, testDir, phoneSize, fontScale = 1) => {
  const [width, height] = phoneSize.split('x').map(Number);
  return {
    name,
    testDir,
    use: {viewport: {width, height}},
    metadata: {phoneSize, fontScale},
  };
};

module.exports = defineConfig({
  outputDir: 'build/playwright',
  reporter: 'list',
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: {timeout: 30_000},
  use: {
    baseURL,
    isMobile: true,
    hasTouch: true,
    deviceScaleFactor: 2,
    actionTimeout: 30_000,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    },
  },
  projects: [
    createProject('browser', 'test/browser', '390x844'),
    createProject('screens-360', 'test/screenshots', '360x640'),
    createProject('screens-390', 'test/screenshots', '390x844'),
    createProject('screens-430', 'test/screenshots', '430x932'),
    createProject('screens-large-text', 'test/screenshots', '360x640', 1.3),
  ],
  webServer: {
    command: 'node dev/preview/serve.js',
    // Requesting the bundle builds it before the first test starts.
    url: `${baseURL}/dev/index.preview.bundle?platform=web&dev=true`,
    env: {PREVIEW_PORT: port, DATABASE_URL: ''},
    reuseExistingServer: process.env.PREVIEW_PORT !== undefined,
    timeout: 600_000,
  },
});
