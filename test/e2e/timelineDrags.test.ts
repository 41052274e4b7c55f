import { SMALL_PHONE } from '../../dev/playwright/phones';
import { openApp } from './support/openApp';
import {
  createMousePointer,
  createTouchPointer,
  endDrag,
  getCenterPoint,
  getTimePoint,
  listTimeboxLabels,
  MINUTE_HEIGHT,
  performDrag,
  startDrag,
  waitForInitialScroll,
} from './support/timelineDrags';

const REPORT_LABEL = 'Report, 10:00 – 11:00, planned';

function createRecords({ today, now, toInstant }) {
  const task = { date: today, order: 0, estimateMin: 30, status: 'open', createdAt: now };
  const timebox = { start: toInstant('10:00'), end: toInstant('11:00'), source: 'manual', status: 'planned' };
  return [
    { type: 'task', id: 'report', fields: { ...task, title: 'Report' } },
    { type: 'task', id: 'call', fields: { ...task, title: 'Call' } },
    { type: 'timebox', id: 'box', fields: { ...timebox, taskId: 'report', isFixed: false } },
  ];
}

const openTimeboxStep = () => openApp({ link: 'plan?step=timebox', createRecords });
const getTrayPoint = (page) => getCenterPoint(page.getByLabel('Place Call, 30 min'));
const getReportPoint = (page) => getCenterPoint(page.getByLabel(REPORT_LABEL));
const offsetPoint = ({ x, y }, minutes) => ({ x, y: y + minutes * MINUTE_HEIGHT });
const getScrollTop = (page) => page.getByTestId('timeline').evaluate((element) => element.scrollTop);

describe.each([
  ['mouse input', createMousePointer],
  ['touch input', createTouchPointer],
])('with %s', (_name, createPointer) => {
  test('a task is dragged from the tray onto the grid', async () => {
    const page = await openTimeboxStep();
    await performDrag(
      page,
      await createPointer(page),
      await getTrayPoint(page),
      await getTimePoint(page, '11:30'),
    );
    expect(await listTimeboxLabels(page)).toEqual([REPORT_LABEL, 'Call, 11:30 – 12:00, planned']);
  });

  test('a long press moves a timebox on Today, and does not open it', async () => {
    const page = await openApp({ createRecords });
    const point = await getReportPoint(page);
    await performDrag(page, await createPointer(page), point, offsetPoint(point, 47));
    expect(await listTimeboxLabels(page)).toEqual(['Report, 10:45 – 11:45, planned']);
    expect(await page.getByText('Fixed time').count()).toBe(0);
  });

  test('a timebox that is resized to 10 minutes snaps back to 15', async () => {
    const page = await openTimeboxStep();
    const edgePoint = offsetPoint(await getReportPoint(page), 26);
    await performDrag(page, await createPointer(page), edgePoint, offsetPoint(edgePoint, -50));
    expect(await listTimeboxLabels(page)).toEqual(['Report, 10:00 – 10:15, planned']);
  });

  test('a swipe that begins on a timebox does not move it', async () => {
    const page = await openTimeboxStep();
    const pointer = await createPointer(page);
    const point = await getReportPoint(page);
    // A paused clock keeps a slow machine from turning the swipe into a long press.
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
    await pointer.press(point);
    await pointer.moveTo(offsetPoint(point, 90));
    await page.clock.runFor(1000);
    await pointer.release();
    await page.clock.runFor(1000);
    expect(await listTimeboxLabels(page)).toEqual([REPORT_LABEL]);
  });
});

test('a task leaves the tray on an upward pull, and shows the snapped time', async () => {
  const page = await openTimeboxStep();
  const mouse = createMousePointer(page);
  await mouse.press(await getTrayPoint(page));
  await mouse.moveTo({ x: (await page.getByLabel('Place Call, 30 min').boundingBox()).x + 40, y: 600 });
  await mouse.moveTo(await getTimePoint(page, '11:50'));
  await page.getByTestId('drag-preview').getByText('11:45 – 12:15').waitFor();
  await endDrag(page, mouse);
  expect(await listTimeboxLabels(page)).toContain('Call, 11:45 – 12:15, planned');
});

test('a timebox stays under the finger when Today unfolds', async () => {
  const page = await openApp({ createRecords });
  const point = await getReportPoint(page);
  const foldedBox = await page.getByLabel(REPORT_LABEL).boundingBox();
  await startDrag(page, createMousePointer(page), point);
  await page.getByTestId('unfolded-grid').waitFor();
  expect((await page.getByTestId('drag-preview').boundingBox()).y).toBeCloseTo(foldedBox.y, 0);
});

describe('Today on a small phone', () => {
  /** The header follows a scroll event by a frame or two. */
  async function waitForStableHeader(page) {
    await (await page.getByTestId('timeline-header').elementHandle()).waitForElementState('stable');
  }

  async function scrollBy(page, distance) {
    await page.getByTestId('timeline').evaluate((element, top) => element.scrollBy({ top }), distance);
    await waitForStableHeader(page);
  }
  const getHeaderY = async (page) => (await page.getByTestId('timeline-header').boundingBox()).y;

  async function openToday() {
    const page = await openApp({ createRecords }, SMALL_PHONE);
    // Not a trial click, whose retries scroll the timeline.
    await page.getByLabel(/^Schedule Call/).waitFor();
    await waitForInitialScroll(page);
    await waitForStableHeader(page);
    return page;
  }

  test('Anytime scrolls away with the day', async () => {
    const page = await openToday();
    const initialY = await getHeaderY(page);
    await scrollBy(page, 60);
    expect(await getHeaderY(page)).toBeCloseTo(initialY - 60, 0);
  });

  test('Anytime stays in view while earlier hours scroll in', async () => {
    const page = await openToday();
    const initialY = await getHeaderY(page);
    await scrollBy(page, -40);
    expect(await getHeaderY(page)).toBeCloseTo(initialY, 0);
  });

  test('a timebox stays under the finger after Anytime has scrolled away', async () => {
    const page = await openToday();
    await scrollBy(page, 60);
    const point = await getReportPoint(page);
    const foldedBox = await page.getByLabel(REPORT_LABEL).boundingBox();
    await startDrag(page, createMousePointer(page), point);
    await page.getByTestId('unfolded-grid').waitFor();
    expect((await page.getByTestId('drag-preview').boundingBox()).y).toBeCloseTo(foldedBox.y, 0);
  });
});

test('a drop on a timebox asks before it overlaps', async () => {
  const page = await openTimeboxStep();
  await performDrag(
    page,
    createMousePointer(page),
    await getTrayPoint(page),
    await getTimePoint(page, '10:30'),
  );
  await page.getByLabel('Overlap anyway').click();
  await page.getByLabel('Call, 10:30 – 11:00, planned, overlapping').waitFor();
  expect(await page.getByTestId('overlap-stripes').count()).toBe(2);
});

test.each([
  ['top', -1, 'Report, 00:00 – 01:00, missed'],
  ['bottom', 1, 'Report, 23:45 – 00:45, planned'],
])('holding a timebox at the %s edge scrolls to that end of the day', async (_edge, direction, expected) => {
  const page = await openTimeboxStep();
  const mouse = createMousePointer(page);
  const point = await getReportPoint(page);
  const area = await page.getByTestId('timeline-visible-area').boundingBox();
  const initialScrollTop = await getScrollTop(page);

  await startDrag(page, mouse, point);
  await mouse.moveTo({ x: point.x, y: direction < 0 ? area.y + 2 : area.y + area.height + 20 });
  await page.getByTestId('drag-preview').getByText(expected.split(', ')[1]).waitFor({ timeout: 60_000 });
  await endDrag(page, mouse);

  expect(Math.sign((await getScrollTop(page)) - initialScrollTop)).toBe(direction);
  expect(await listTimeboxLabels(page)).toEqual([expected]);
});
