import {rmSync} from 'node:fs';

import {DATA_DIRECTORY, OUTPUT_DIRECTORY, stackConfig} from './stack';
import {startStack} from '../../../dev/stack';

const viteOptions = `--config dev/vite.config.ts --outDir "${OUTPUT_DIRECTORY}/preview"`;

rmSync(DATA_DIRECTORY, {recursive: true, force: true});

startStack({
  config: stackConfig,
  shouldRecreateDatabase: true,
  shouldReloadServer: false,
  appProcesses: [
    {
      name: 'preview',
      command: `vite build --emptyOutDir ${viteOptions} && vite preview ${viteOptions}`,
      readinessUrl: stackConfig.urls.preview,
    },
  ],
});
