function configWith(env: Record<string, string>) {
  jest.replaceProperty(process, 'env', { NODE_ENV: 'test', ...env });
  let config: any;
  jest.isolateModules(() => void (config = require('./app.config').default));
  return config;
}
afterEach(() => jest.restoreAllMocks());

const addresses = { SERVER_URL: 'https://homes.example', PRIVACY_URL: 'https://homes.example/privacy' };

test('a store build is refused without an https server and privacy policy', () => {
  expect(() => configWith({ EAS_BUILD_PROFILE: 'production' })).toThrow(/SERVER_URL/);
  expect(() => configWith({ APP_BUILD: '2', ...addresses, SERVER_URL: 'http://homes.example' })).toThrow(
    /SERVER_URL/,
  );
  expect(() => configWith({ APP_BUILD: '2', ...addresses, PRIVACY_URL: '' })).toThrow(/PRIVACY_URL/);
});

test('the settings reach the app, and development needs none', () => {
  expect(configWith({ APP_BUILD: '2', ANDROID_MAPS_KEY: 'key', ...addresses }).extra).toEqual({
    serverUrl: addresses.SERVER_URL,
    privacyUrl: addresses.PRIVACY_URL,
    hasAndroidMapKey: true,
  });
  expect(configWith({}).extra).toEqual({ hasAndroidMapKey: false });
});
