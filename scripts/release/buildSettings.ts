import {
  type Environment,
  parseBuildSettings,
} from '../../src/adapters/buildSettings';

function requireValue(
  environment: Environment,
  name: string,
  expected: string,
): void {
  const actual = environment[name] ?? '';
  if (actual !== expected) {
    throw new Error(`${name} must be "${expected}", received "${actual}"`);
  }
}

/** Throws when the app would refuse the settings, or its links would not open it. */
export function checkBuildSettings(environment: Environment): void {
  const {apiUrl, googleClientIds} = parseBuildSettings(environment);
  const {iosClientId = ''} = googleClientIds;
  requireValue(environment, 'LINK_HOST', new URL(apiUrl).hostname);
  requireValue(
    environment,
    'GOOGLE_IOS_URL_SCHEME',
    iosClientId.split('.').reverse().join('.'),
  );
}
