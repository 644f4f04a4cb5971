import type { ExpoConfig } from 'expo/config';

const setting = (name: string): string | undefined => process.env[name] || undefined;

const NAVY = '#0E2538';
const appId = setting('APP_ID') ?? 'uk.rentalsearch.app';

const config: ExpoConfig = {
  name: 'Rental Search',
  slug: 'rental-search',
  version: '0.1.0',
  scheme: setting('APP_SCHEME') ?? 'rentalsearch',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  ios: { bundleIdentifier: appId },
  android: { package: appId },
  web: { bundler: 'metro', output: 'single', lang: 'en-GB', themeColor: NAVY },
  experiments: { baseUrl: setting('WEB_BASE_URL') },
  extra: { serverUrl: setting('SERVER_URL') },
};

export default config;
