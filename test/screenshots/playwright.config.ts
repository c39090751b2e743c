import {defineConfig} from '@playwright/test';

import {PROJECT_DIRECTORY} from '../../dev/stack/config';
import endToEndConfig from '../../playwright.config';

export default defineConfig({
  ...endToEndConfig,
  testDir: `${PROJECT_DIRECTORY}/test/screenshots`,
  timeout: 600_000,
});
