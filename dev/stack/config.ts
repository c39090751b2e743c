import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');

export interface StackConfig {
  urls: Record<'api' | 'stub' | 'preview' | 'metro', URL>;
  /** The environment of every process of the stack. */
  environment: NodeJS.ProcessEnv;
}

function createLoopbackUrl(port: string): URL {
  return new URL(`http://127.0.0.1:${port}`);
}

export function readStackConfig(environment: NodeJS.ProcessEnv): StackConfig {
  const urls = {
    api: createLoopbackUrl(environment.API_PORT ?? '8000'),
    stub: createLoopbackUrl(environment.STUB_PORT ?? '8001'),
    preview: createLoopbackUrl(environment.PREVIEW_PORT ?? '5173'),
    metro: createLoopbackUrl(environment.METRO_PORT ?? '8081'),
  };
  return {
    urls,
    environment: {
      ...environment,
      DJANGO_SETTINGS_MODULE: 'dev.settings',
      PUBLIC_URL: urls.api.origin,
      STUB_URL: urls.stub.origin,
      PYTHONUNBUFFERED: '1',
      // vite.config.ts relies on Vite's bundling loader, which is the default.
      VITE_CONFIG_NATIVE_IGNORE_WARNING: 'true',
    },
  };
}
