import { parseAppConfig } from '../../lib/config';

const validVariables = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
  EXPO_PUBLIC_BASE_URL: 'https://noventa.example/',
};

it.each(Object.keys(validVariables))('names %s when it is missing', (name) => {
  expect(() => parseAppConfig({ ...validVariables, [name]: undefined })).toThrow(name);
});

it('rejects a base URL without TLS', () => {
  const variables = { ...validVariables, EXPO_PUBLIC_BASE_URL: 'http://noventa.example' };

  expect(() => parseAppConfig(variables)).toThrow('EXPO_PUBLIC_BASE_URL');
});

it('removes a trailing slash from the base URL', () => {
  expect(parseAppConfig(validVariables).EXPO_PUBLIC_BASE_URL).toBe('https://noventa.example');
});
