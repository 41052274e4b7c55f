import { createSampleHistory } from './createSampleHistory';
import { seedAccount } from './seedAccount';
import { TEST_LOGINS, TEST_PASSWORD } from './testLogins';

/** Sample ids derive from their dates, so each start brings the history up to today. */
export async function seedTestLogins(): Promise<void> {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  for (const { email, hasHistory, isPro } of TEST_LOGINS) {
    const records = hasHistory ? createSampleHistory({ now: Date.now(), timeZone, isPro }) : [];
    await seedAccount({ credentials: { email, password: TEST_PASSWORD }, isPro, records });
  }
}
