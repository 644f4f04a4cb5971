import Constants from 'expo-constants';
import { buildSettings } from '@/services/buildSettings';

const DEVELOPMENT_PORT = 3000;

/** The server's origin: the `SERVER_URL` setting, or in development the computer that serves the bundle. */
export function serverUrl(): string {
  const configured = buildSettings().serverUrl;
  if (configured) return configured.replace(/\/+$/, '');
  const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  return `http://${host}:${DEVELOPMENT_PORT}`;
}
