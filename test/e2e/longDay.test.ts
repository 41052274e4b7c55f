import { toLocalTime } from '@/domain/dates/wallClock';

import { openApp } from './support/openApp';
import {
  createMousePointer,
  endDrag,
  getCenterPoint,
  getTimePoint,
  listTimeboxLabels,
  startDrag,
  waitForInitialScroll,
} from './support/timelineDrags';

/** 40 timeboxes of 15 minutes, each half hour from 02:00, that are named after their start. */
function createRecords({ toInstant }) {
  return Array.from({ length: 40 }, (_, index) => toLocalTime(120 + 30 * index)).map((time, index) => {
    const start = toInstant(time);
    return {
      type: 'timebox',
      id: `box${index}`,
      fields: {
        title: `At ${time}`,
        start,
        end: start + 15 * 60_000,
        source: 'manual',
        status: 'planned',
        isFixed: false,
      },
    };
  });
}

async function openLongDay(link) {
  const page = await openApp({ link, createRecords });
  await waitForInitialScroll(page);
  return page;
}

test.each(['today', 'plan?step=timebox'])(
  'a scroll at %s mounts the boxes that come into view',
  async (link) => {
    const page = await openLongDay(link);
    await page.getByLabel(/^At 10:00, 10:00/).waitFor();
    expect(await page.getByLabel(/^At 20:00, /).count()).toBe(0);
    await page.getByTestId('timeline').evaluate((element) => element.scrollBy({ top: element.scrollHeight }));
    await page.getByLabel(/^At 20:30, /).waitFor();
    expect(await page.getByLabel(/^At 10:00, 10:00/).count()).toBe(0);
  },
);

test('a dragged box stays mounted while the drag scrolls to the end of the day', async () => {
  const page = await openLongDay('plan?step=timebox');
  const pointer = createMousePointer(page);
  const point = await getCenterPoint(page.getByLabel(/^At 10:00, 10:00/));
  const { y, height } = await page.getByTestId('timeline-visible-area').boundingBox();
  await startDrag(page, pointer, point);
  await pointer.moveTo({ x: point.x, y: y + height - 4 });
  await page.getByTestId('drag-preview').getByText('23:45 – 00:00').waitFor();
  await endDrag(page, pointer);
  expect(await listTimeboxLabels(page)).toContain('At 10:00, 23:45 – 00:00, planned');
});

test('a tap on an empty half hour of the grid adds a timebox there', async () => {
  const page = await openApp({ link: 'plan?step=timebox' });
  await page.getByLabel(/^Add at /).hover();
  const { x, y } = await getTimePoint(page, '11:40');
  await page.mouse.click(x, y);
  expect(await page.getByText(/^\d\d:\d\d – /).textContent()).toBe('11:30 – 12:00');
});
