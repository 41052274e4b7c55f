import { addEmailBreakPoints } from '@/domain/text/addEmailBreakPoints';

test.each([
  ['planner@example.com', ['planner', '@example.com']],
  ['day.planner@students.example.com', ['day', '.planner', '@students', '.example.com']],
])('%s wraps between %j', (email, expectedParts) => {
  expect(addEmailBreakPoints(email).split('\u200b')).toEqual(expectedParts);
});
