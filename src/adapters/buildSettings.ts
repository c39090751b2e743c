export interface GoogleClientIds {
  webClientId?: string;
  iosClientId?: string;
}

export interface BuildSettings {
  apiUrl: string;
  mapStyleUrl: string;
  googleClientIds: GoogleClientIds;
}

export type Environment = Record<string, string | undefined>;

const HTTPS_ORIGIN = /^https:\/\/[a-z\d.-]+(:\d+)?$/i;
const HTTPS_URL = /^https:\/\/\S+$/i;

/** Reads the variables of .env.example. Throws unless both URLs use HTTPS. */
export function parseBuildSettings({
  API_URL = '',
  MAP_STYLE_URL = '',
  GOOGLE_WEB_CLIENT_ID,
  GOOGLE_IOS_CLIENT_ID,
}: Environment): BuildSettings {
  const apiUrl = API_URL.replace(/\/$/, '');
  if (!HTTPS_ORIGIN.test(apiUrl)) {
    throw new Error(
      `API_URL must be an HTTPS origin without a path, received "${API_URL}"`,
    );
  }
  if (!HTTPS_URL.test(MAP_STYLE_URL)) {
    throw new Error(
      `MAP_STYLE_URL must be an HTTPS URL, received "${MAP_STYLE_URL}"`,
    );
  }
  return {
    apiUrl,
    mapStyleUrl: MAP_STYLE_URL,
    googleClientIds: {
      webClientId: GOOGLE_WEB_CLIENT_ID,
      iosClientId: GOOGLE_IOS_CLIENT_ID,
    },
  };
}
