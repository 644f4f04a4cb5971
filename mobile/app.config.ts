import type { ExpoConfig } from 'expo/config';

const setting = (name: string): string | undefined => process.env[name] || undefined;

// Without these an app would reach no server, or be turned down by the stores.
const forStore = !!setting('APP_BUILD') || setting('EAS_BUILD_PROFILE') === 'production';
for (const name of ['SERVER_URL', 'PRIVACY_URL'])
  if (forStore && !setting(name)?.startsWith('https://'))
    throw new Error(`A store build needs ${name} set to an https address.`);

const [NAVY, GOLD] = ['#0E2538', '#D4AF37'];
const appId = setting('APP_ID') ?? 'uk.rentalsearch.app';
const buildNumber = Number(setting('APP_BUILD') ?? 1);
const mapKey = setting('ANDROID_MAPS_KEY');
const projectId = setting('EAS_PROJECT_ID');

const CALENDAR_USE = 'Rental Search adds the viewings that you choose to your calendar.';
// The calendar module links to the reminders API, so Apple wants a text for it.
const NO_REMINDERS = 'Rental Search does not read or change your reminders.';
const PHOTOS_USE = 'Rental Search uploads the photos that you choose for a rating, a report or a listing.';

const config: ExpoConfig = {
  name: 'Rental Search',
  slug: 'rental-search',
  version: '0.1.0',
  scheme: setting('APP_SCHEME') ?? 'rentalsearch',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    buildNumber: String(buildNumber),
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    versionCode: buildNumber,
    adaptiveIcon: { foregroundImage: './assets/launcher.png', backgroundColor: NAVY },
    googleServicesFile: setting('GOOGLE_SERVICES_FILE'),
    // The offline copies hold a tribe's ratings, which must not travel in a device backup.
    allowBackup: false,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: {
    bundler: 'metro',
    output: 'single',
    lang: 'en-GB',
    themeColor: NAVY,
    favicon: './assets/favicon.png',
  },
  plugins: [
    'expo-apple-authentication',
    'expo-sqlite',
    '@react-native-community/datetimepicker',
    ['expo-calendar', { calendarPermission: CALENDAR_USE, remindersPermission: NO_REMINDERS }],
    [
      'expo-image-picker',
      { photosPermission: PHOTOS_USE, cameraPermission: false, microphonePermission: false },
    ],
    ['expo-notifications', { icon: './assets/notification.png', color: GOLD }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/launcher.png', imageWidth: 240, backgroundColor: NAVY }],
    ['react-native-maps', { androidGoogleMapsApiKey: mapKey }],
  ],
  experiments: { baseUrl: setting('WEB_BASE_URL') },
  extra: {
    serverUrl: setting('SERVER_URL'),
    privacyUrl: setting('PRIVACY_URL'),
    hasAndroidMapKey: !!mapKey,
    ...(projectId && { eas: { projectId } }),
  },
};

export default config;
