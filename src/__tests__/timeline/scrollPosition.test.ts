import { getAlignedScrollY, getHeaderTop } from '@/domain/timeline/scrollPosition';

describe('getAlignedScrollY', () => {
  const target = { anchorY: 300, viewFraction: 0.5, visibleHeight: 200, maxScrollY: 1000 };

  test('returns the row edge nearest to the requested position', () => {
    expect(getAlignedScrollY({ ...target, rowEdges: [150, 210, 280] })).toBe(210);
  });

  test('skips a row edge that the content is too short to reach', () => {
    expect(getAlignedScrollY({ ...target, rowEdges: [150, 210], maxScrollY: 205 })).toBe(150);
  });

  test('returns the requested position inside a row that is taller than the visible area', () => {
    expect(getAlignedScrollY({ ...target, rowEdges: [50, 400] })).toBe(200);
  });

  test('returns 0 for content that does not scroll', () => {
    expect(getAlignedScrollY({ ...target, rowEdges: [0, 210], maxScrollY: -40 })).toBe(0);
  });
});

describe('getHeaderTop', () => {
  const HEADER_HEIGHT = 100;

  test.each([
    ['stays in the content during a short scroll down', 260, 200],
    ['waits just above the top edge after a long scroll down', 500, 400],
    ['follows the top edge during a scroll up', 120, 120],
    ['stays at the start of the content during a pull to refresh', -50, 0],
  ])('%s', (_name, offsetY, expectedTop) => {
    expect(getHeaderTop(200, offsetY, HEADER_HEIGHT)).toBe(expectedTop);
  });
});
