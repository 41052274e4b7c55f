import { getInitialRange, getMountedRange, listMountedFlags } from '@/domain/timeline/mountedRange';

function listMountedTops(tops, range) {
  const flags = listMountedFlags(
    tops.map((top) => ({ top, height: 50 })),
    range,
  );
  return tops.filter((_, index) => flags[index]);
}

test.each([
  ['the middle', 1000, { top: 852, bottom: 1348 }],
  ['the start', 20, { top: -48, bottom: 448 }],
  ['the end', 1980, { top: 1552, bottom: 2048 }],
])('the initial range covers the estimated viewport at %s of the day', (_name, anchorY, expectedRange) => {
  const position = { anchorY, viewFraction: 0.25, contentHeight: 2000, windowHeight: 770 };
  expect(getInitialRange(position)).toEqual(expectedRange);
});

test('the range extends beyond both edges of the viewport', () => {
  expect(getMountedRange(1000, 400)).toEqual({ top: 800, bottom: 1600 });
});

test('a short scroll keeps the range', () => {
  expect(getMountedRange(1020, 400)).toEqual(getMountedRange(1000, 400));
});

test('a range without boxes still mounts the first, the last and the nearest on each side', () => {
  expect(listMountedTops([0, 100, 200, 1500, 1600, 1700], { top: 500, bottom: 1000 })).toEqual([
    0, 200, 1500, 1700,
  ]);
});

test('a tall box that starts above the range is mounted', () => {
  const frames = [0, 100, 200, 300].map((top) => ({ top, height: top === 100 ? 900 : 50 }));
  expect(listMountedFlags(frames, { top: 500, bottom: 1000 })).toEqual([true, true, false, true]);
});
