export interface TestLogin {
  email: string;
  description: string;
  historyDayCount: number;
}

export const TEST_PASSWORD = 'daylark-test';

/** The accounts that `npm run dev` creates in the Auth emulator. */
export const TEST_LOGINS: readonly TestLogin[] = [
  { email: 'empty@example.com', description: 'no history', historyDayCount: 0 },
  { email: 'weeks@example.com', description: 'three weeks of history', historyDayCount: 21 },
  { email: 'years@example.com', description: 'ten years of history', historyDayCount: 3653 },
];
