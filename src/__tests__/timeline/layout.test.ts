import { layOutItems, listStripedIntervals } from '@/domain/timeline/layout';

import { axis, createEvent, createTimeboxEntry, formatInterval, toInstant, toInterval } from './fixtures';

function listColumns(times) {
  return layOutItems(axis, times.map(toInterval)).map(
    ({ slot }) => `${slot.columnIndex + 1}/${slot.columnCount}`,
  );
}

test('items that follow each other take the full width', () => {
  expect(listColumns(['09:00-10:00', '10:00-11:00'])).toEqual(['1/1', '1/1']);
});

test('overlapping items take the first free column', () => {
  expect(listColumns(['09:00-10:00', '09:30-11:00', '10:00-10:30', '11:00-12:00'])).toEqual([
    '1/2',
    '2/2',
    '1/2',
    '1/1',
  ]);
});

test('a five-minute event is drawn 15 minutes tall', () => {
  expect(layOutItems(axis, [toInterval('09:00-09:05')])[0].slot).toMatchObject({
    startMinute: 540,
    endMinute: 555,
  });
});

test('an item from the day before is clipped at 00:00', () => {
  const item = { start: toInstant('23:00', '2027-01-11'), end: toInstant('01:00') };
  expect(layOutItems(axis, [item])[0].slot).toMatchObject({ startMinute: 0, endMinute: 60 });
});

describe('listStripedIntervals', () => {
  const report = createTimeboxEntry('Report', '09:00-12:00');
  const listStripes = (entry, others) => listStripedIntervals(entry, [entry, ...others]).map(formatInterval);

  test('merges the overlapping parts', () => {
    const others = [
      createEvent('A', '08:00-09:30'),
      createEvent('B', '09:15-10:00'),
      createEvent('C', '11:00-13:00'),
    ];
    expect(listStripes(report, others)).toEqual(['09:00-10:00', '11:00-12:00']);
  });

  test('ignores a done timebox', () => {
    expect(listStripes(report, [createTimeboxEntry('Call', '09:00-10:00', { status: 'done' })])).toEqual([]);
  });

  test('ignores an overlap between two events', () => {
    expect(listStripes(createEvent('A', '09:00-10:00'), [createEvent('B', '09:30-10:30')])).toEqual([]);
  });
});
