import {startStack} from './stack';
import {readStackConfig} from './stack/config';

const config = readStackConfig(process.env);
const {metro, preview} = config.urls;

startStack({
  config,
  shouldRecreateDatabase: false,
  shouldReloadServer: true,
  appProcesses: [
    {
      name: 'metro',
      command: `react-native start --no-interactive --host ${metro.hostname} --port ${metro.port}`,
      readinessUrl: new URL('/status', metro),
    },
    {
      name: 'preview',
      command: 'vite --config dev/vite.config.ts',
      readinessUrl: preview,
    },
  ],
});
