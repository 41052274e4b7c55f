import { getMaxPinOffset } from '@/components/timeline/boxes/PinnedRow';

test('a row follows the scroll until a two-line title would leave its box', () => {
  expect(getMaxPinOffset({ boxHeight: 92, hasNowLine: false }, 1)).toBe(18);
});

test('the one-line row of a current box follows the scroll further', () => {
  expect(getMaxPinOffset({ boxHeight: 92, hasNowLine: true }, 1)).toBe(38);
});

test('the centred row of a short current box stays in position', () => {
  expect(getMaxPinOffset({ boxHeight: 60, hasNowLine: true }, 1)).toBe(0);
});
