import { format } from 'node:util';

import mockSafeAreaContext from 'react-native-safe-area-context/jest/mock';

import { setDefaultLocale } from './setDefaultLocale';

jest.mock('react-native-safe-area-context', () => mockSafeAreaContext);

// Its week starts on Sunday, which the app must ignore.
setDefaultLocale('en-US');

// Collected, not thrown at once, because the code that logs could catch the exception.
const consoleMessages: string[] = [];
for (const level of ['error', 'warn'] as const) {
  console[level] = (...parameters) => {
    consoleMessages.push(`Unexpected console.${level}: ${format(...parameters)}`);
  };
}

function assertConsoleIsEmpty() {
  if (consoleMessages.length > 0) throw new Error(consoleMessages.splice(0).join('\n\n'));
}

afterEach(assertConsoleIsEmpty);
afterAll(assertConsoleIsEmpty);
