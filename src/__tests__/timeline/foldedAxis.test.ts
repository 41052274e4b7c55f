import { toLocalTime, toMinuteOfDay } from '@/domain/dates/wallClock';
import { describeGap } from '@/domain/timeline/describeGap';
import { foldAxis, getFoldedY } from '@/domain/timeline/foldedAxis';
import { MIN_TOUCH_SIZE } from '@/theme';

function toRange(times) {
  const [startMinute, endMinute] = times.split('-').map(toMinuteOfDay);
  return { startMinute, endMinute };
}

const workingRange = toRange('08:00-22:00');

function foldDay(boxTimes, nowTime, scale = 1) {
  const nowMinute = nowTime ? toMinuteOfDay(nowTime) : null;
  return foldAxis({ boxes: boxTimes.map(toRange), endMinute: 1440, workingRange, nowMinute, scale });
}

function listRowStarts(boxTimes, nowTime) {
  return foldDay(boxTimes, nowTime).gapRows.map(({ startMinute }) => toLocalTime(startMinute));
}

function getHeight(foldedAxis, times) {
  const { startMinute, endMinute } = toRange(times);
  return getFoldedY(foldedAxis, endMinute) - getFoldedY(foldedAxis, startMinute);
}

describe('foldAxis', () => {
  test('spans an empty day with the working hours and the time on each side', () => {
    expect(listRowStarts([])).toEqual(['00:00', '08:00', '22:00']);
  });

  test('gives a row to a gap of 45 minutes, and none to a shorter one', () => {
    expect(listRowStarts(['08:00-09:00', '09:45-10:00', '10:30-22:00'])).toEqual(['00:00', '09:00', '22:00']);
  });

  test('splits the gap after a night timebox at the start of the working hours', () => {
    expect(listRowStarts(['00:00-01:30', '12:00-22:00'])).toEqual(['01:30', '08:00', '22:00']);
  });

  test('splits the gap before a late timebox at the end of the working hours', () => {
    expect(listRowStarts(['08:00-20:00', '23:00-23:45'])).toEqual(['00:00', '20:00', '22:00']);
  });

  test('splits a gap at the current time', () => {
    expect(listRowStarts(['08:00-09:00'], '12:10')).toEqual(['00:00', '09:00', '12:10', '22:00']);
  });

  test('keeps the row of a long gap while a timebox fits in its rest', () => {
    expect(listRowStarts(['08:00-09:00', '10:00-22:00'], '09:40')).toContain('09:40');
  });

  test.each([
    ['a box', '08:00', '08:50'],
    ['a gap', '09:05', '09:40'],
  ])('keeps the later boxes still while time passes in %s', (_name, firstTime, secondTime) => {
    const getLaterBoxY = (nowTime) => getFoldedY(foldDay(['08:00-09:00', '12:00-13:00'], nowTime), 12 * 60);
    expect(getLaterBoxY(secondTime)).toBe(getLaterBoxY(firstTime));
  });

  test('makes the shortest box tall enough for a check, also inside a longer one', () => {
    const foldedAxis = foldDay(['09:00-11:00', '09:05-09:20']);
    expect(getHeight(foldedAxis, '09:05-09:20')).toBeGreaterThan(MIN_TOUCH_SIZE);
  });

  test('keeps the height of a box that moves, with large text', () => {
    const getBoxHeight = (nowTime) =>
      getHeight(foldDay(['08:00-09:00', '12:00-12:45'], nowTime, 1.35), '12:00-12:45');
    expect([getBoxHeight('08:59'), getBoxHeight('09:00')]).toEqual([79, 79]);
  });

  test('makes a longer box taller', () => {
    const foldedAxis = foldDay(['09:00-09:30', '09:30-10:30']);
    expect(getHeight(foldedAxis, '09:30-10:30')).toBeGreaterThan(getHeight(foldedAxis, '09:00-09:30'));
  });

  test('fits a day of six boxes in the height of a phone', () => {
    const boxTimes = [
      '08:45-09:15',
      '09:30-10:45',
      '11:00-12:00',
      '13:00-13:45',
      '17:30-18:30',
      '21:30-22:00',
    ];
    expect(getFoldedY(foldDay(boxTimes, '10:17'), 1440)).toBeLessThan(660);
  });
});

test.each([
  ['12:10-13:00', true, '50 min free', '12:15'],
  ['09:00-11:00', false, '2h', '09:00'],
  ['00:00-08:00', true, 'Day starts at 08:00', '07:30'],
  ['22:00-23:00', true, 'Day ends', '22:00'],
  ['02:30-07:00', true, '4h 30m', '02:30'],
  ['23:00-23:45', true, '45 min', '23:00'],
])('describeGap(%s, isFree: %s) reads "%s" and adds at %s', (times, isFree, label, addTime) => {
  const range = toRange(times);
  const durationMinutes = range.endMinute - range.startMinute;
  expect(describeGap(range, { durationMinutes, workingRange, isFree, is24HourClock: true })).toMatchObject({
    label,
    addMinute: toMinuteOfDay(addTime),
  });
});
