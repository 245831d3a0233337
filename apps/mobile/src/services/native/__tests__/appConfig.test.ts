import createConfig from '../../../../app.config';

const DEFAULT_ENVIRONMENT = {
  NODE_ENV: 'test',
  EXPO_PUBLIC_SYNC_SERVER_URL: '',
  GOOGLE_MAPS_ANDROID_API_KEY: '',
};

function loadConfig(environment: Partial<typeof DEFAULT_ENVIRONMENT>) {
  Object.assign(process.env, DEFAULT_ENVIRONMENT, environment);
  try {
    return createConfig();
  } finally {
    Object.assign(process.env, DEFAULT_ENVIRONMENT);
  }
}

test.each(['http://sync.example.com', 'sync.example.com'])('a release refuses %s', (url) => {
  expect(() => loadConfig({ NODE_ENV: 'production', EXPO_PUBLIC_SYNC_SERVER_URL: url })).toThrow(
    `EXPO_PUBLIC_SYNC_SERVER_URL must start with "https://" in a release build; got "${url}"`,
  );
});

test.each([
  ['production', 'https://sync.example.com'],
  ['production', ''],
  ['development', 'http://localhost:8000'],
])('a %s build accepts the server URL "%s"', (mode, url) => {
  expect(() => loadConfig({ NODE_ENV: mode, EXPO_PUBLIC_SYNC_SERVER_URL: url })).not.toThrow();
});

test.each([
  ['key', true],
  ['', false],
])('the maps key "%s" sets hasGoogleMapsApiKey to %s', (key, hasGoogleMapsApiKey) => {
  expect(loadConfig({ GOOGLE_MAPS_ANDROID_API_KEY: key }).extra).toEqual({ hasGoogleMapsApiKey });
});
