import createConfig from './app.config';

const RELEASE_ENVIRONMENT = {
  NODE_ENV: 'production',
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
  GOOGLE_MAPS_IOS_API_KEY: 'ios-key',
};
const originalEnvironment = { ...process.env };

afterEach(() => {
  for (const name of Object.keys(RELEASE_ENVIRONMENT))
    process.env[name] = originalEnvironment[name] ?? '';
});

test.each(['GOOGLE_MAPS_ANDROID_API_KEY', 'GOOGLE_MAPS_IOS_API_KEY', 'EXPO_PUBLIC_API_URL'])(
  'refuses a release without %s',
  (name) => {
    Object.assign(process.env, RELEASE_ENVIRONMENT, { [name]: '' });
    expect(createConfig).toThrow(name);
  },
);

test('refuses a release whose API address is plain HTTP', () => {
  Object.assign(process.env, RELEASE_ENVIRONMENT, {
    EXPO_PUBLIC_API_URL: 'http://api.example.com',
  });
  expect(createConfig).toThrow('https://');
});

test('passes the maps keys to the maps plugin', () => {
  Object.assign(process.env, RELEASE_ENVIRONMENT);
  expect(createConfig().plugins).toContainEqual([
    'react-native-maps',
    { androidGoogleMapsApiKey: 'android-key', iosGoogleMapsApiKey: 'ios-key' },
  ]);
});
