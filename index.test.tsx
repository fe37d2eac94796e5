import { screen } from '@testing-library/react-native';

import { renderEntryPoint } from '@/testing/renderEntryPoint';

beforeAll(() => {
  process.env.EXPO_PUBLIC_FIREBASE_API_KEY = 'key';
  process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID = 'project';
  process.env.EXPO_PUBLIC_FIREBASE_APP_ID = 'app';
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com';
});

it('opens a fresh install on Onboarding', async () => {
  await renderEntryPoint('@/index');

  expect(await screen.findByRole('button', { name: 'Continue' })).toBeOnTheScreen();
});
