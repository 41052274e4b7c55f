import { TEST_NOW, TEST_TODAY } from '../fakes/createFakeClock';

export function seedRecord({ records, createId }, type, { id = createId(), ...fields }) {
  records.write([{ operation: 'upsert', type, id, fields }]);
  return id;
}

export function seedTask(context, fields) {
  const order = context.records.listByDate(
    'task',
    fields.date === undefined ? TEST_TODAY : fields.date,
  ).length;
  return seedRecord(context, 'task', {
    date: TEST_TODAY,
    order,
    estimateMin: 30,
    isEstimateTyped: true,
    status: 'open',
    createdAt: TEST_NOW,
    ...fields,
  });
}

/** `time` is a UTC time on `date`, which equals local time under the default fake clock. */
export function seedTimebox(context, { date = TEST_TODAY, time, durationMinutes = 30, ...fields }) {
  const start = Date.parse(`${date}T${time}:00Z`);
  const end = start + durationMinutes * 60_000;
  return seedRecord(context, 'timebox', {
    start,
    end,
    source: 'manual',
    status: 'planned',
    isFixed: false,
    ...fields,
  });
}
