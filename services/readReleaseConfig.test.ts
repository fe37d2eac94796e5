import { readReleaseConfig } from './readReleaseConfig';

beforeEach(() => {
  process.env.EXPO_PUBLIC_FIREBASE_API_KEY = 'key';
  process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID = 'project';
  process.env.EXPO_PUBLIC_FIREBASE_APP_ID = 'app';
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com';
});

it('returns the Firebase options and the API URL', () => {
  expect(readReleaseConfig()).toEqual({
    firebaseOptions: { apiKey: 'key', projectId: 'project', appId: 'app' },
    apiUrl: 'https://api.example.com',
  });
});

it('names every variable that is missing or empty', () => {
  delete process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
  process.env.EXPO_PUBLIC_API_URL = '';

  expect(readReleaseConfig).toThrow(/: EXPO_PUBLIC_FIREBASE_API_KEY, EXPO_PUBLIC_API_URL$/);
});
