export const TEST_PASSWORD = 'tidebox-dev';

export const TEST_LOGINS = [
  { email: 'empty@example.com', description: 'no records', hasHistory: false, isPro: false },
  { email: 'free@example.com', description: 'six weeks of history', hasHistory: true, isPro: false },
  { email: 'pro@example.com', description: 'the same history, and Pro', hasHistory: true, isPro: true },
];
