/** Both sides of UTC, a clock change at midnight (Santiago) and one of 30 minutes (Lord Howe). */
export const TIME_ZONES = [
  'America/Los_Angeles',
  'America/Santiago',
  'Europe/London',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
];
