import { defineConfig } from '@playwright/test';
import baseConfig from './playwright.config.js';

export default defineConfig(baseConfig, {
  testMatch: '*.screenshots.js',
  projects: [
    { name: 'phone', use: { deviceScaleFactor: 2 } },
    { name: 'small-phone', use: { viewport: { width: 320, height: 568 }, hasExtremeData: true } },
  ],
});
