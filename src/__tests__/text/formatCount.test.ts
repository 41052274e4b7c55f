import { formatCount } from '@/domain/text/formatCount';

test.each([
  [0, '0 tasks'],
  [1, '1 task'],
  [999, '999 tasks'],
  [1000, '1,000 tasks'],
  [1234567, '1,234,567 tasks'],
])('formats %d as "%s"', (count, expected) => {
  expect(formatCount(count, 'task')).toBe(expected);
});
