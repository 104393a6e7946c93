import Config from 'react-native-config';

/** Reads the SERVER_URL build setting from app/.env. */
export function readServerUrl(): string {
  const serverUrl = Config.SERVER_URL;
  if (!serverUrl?.startsWith('https://')) {
    throw new Error(`SERVER_URL must start with https://, got "${serverUrl}"`);
  }
  return serverUrl.replace(/\/$/, '');
}
