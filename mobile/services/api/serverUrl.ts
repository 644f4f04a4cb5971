import Constants from 'expo-constants';

const DEVELOPMENT_PORT = 3000;

/** The server's origin: the `SERVER_URL` setting, or in development the computer that serves the bundle. */
export function serverUrl(): string {
  const configured: unknown = Constants.expoConfig?.extra?.serverUrl;
  if (typeof configured === 'string') return configured.replace(/\/+$/, '');
  const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  return `http://${host}:${DEVELOPMENT_PORT}`;
}
