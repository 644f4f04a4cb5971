import Constants from 'expo-constants';

/** What `app.config.ts` hands to the running app. */
export interface BuildSettings {
  serverUrl?: string;
  privacyUrl?: string;
  hasAndroidMapKey?: boolean;
}

export const buildSettings = (): BuildSettings => Constants.expoConfig?.extra ?? {};
