import { MAX_REFLECTION_LENGTH } from '@/contracts/limits';
import { RECORD_RULES } from '@/contracts/recordRules';
import { createSyncRecord } from '@/contracts/syncRecord';
import { validateRecord } from '@/contracts/validateRecord';

const MINUTE_MS = 60_000;
const DATE = '2027-01-12';

const createSteps = (minutes) => [{ id: 'step', title: 'Stretch', minutes }];

const VALID_FIELDS = {
  task: { title: 'Plan', date: DATE, order: 0, estimateMin: 30, status: 'open', createdAt: 1 },
  timebox: { start: 0, end: 30 * MINUTE_MS, source: 'manual', status: 'planned', isFixed: false },
  routine: { name: 'Morning', isReminderOn: false, days: [], steps: createSteps(5), createdAt: 1 },
  settings: {},
  insight: { period: 'week', periodStart: DATE, text: 'A steady week.', createdAt: 1 },
};

function isFieldValid(type, field, value) {
  return RECORD_RULES[type].getSchema().safeParse({ ...VALID_FIELDS[type], [field]: value }).success;
}

test.each([
  ['task', 'title', '1 character', 'x', ''],
  ['task', 'title', '200 characters', 'x'.repeat(200), 'x'.repeat(201)],
  ['task', 'notes', '4,000 characters', 'x'.repeat(4000), 'x'.repeat(4001)],
  ['task', 'priority', '1', 1, 0],
  ['task', 'priority', '3', 3, 4],
  ['timebox', 'end', '15 minutes after start', 15 * MINUTE_MS, 15 * MINUTE_MS - 1],
  ['routine', 'days', 'weekday 0', [0], [-1]],
  ['routine', 'days', 'weekday 6', [6], [7]],
  ['routine', 'steps', '1 minute', createSteps(1), createSteps(0)],
  ['routine', 'steps', '120 minutes', createSteps(120), createSteps(121)],
  ['settings', 'defaultFocusMin', '5', 5, 4],
  ['settings', 'defaultFocusMin', '180', 180, 181],
  ['insight', 'title', '40 characters', 'x'.repeat(40), 'x'.repeat(41)],
])('%s.%s is bounded at %s', (type, field, _limit, validValue, invalidValue) => {
  expect(isFieldValid(type, field, validValue)).toBe(true);
  expect(isFieldValid(type, field, invalidValue)).toBe(false);
});

test('the three longest reflections in three-byte characters fit in one record', () => {
  const text = '画'.repeat(MAX_REFLECTION_LENGTH);
  const fields = { date: DATE, retroWell: text, retroImprove: text, retroNote: text };

  expect(validateRecord(createSyncRecord('dayPlan', DATE, fields, 1)).isValid).toBe(true);
});
