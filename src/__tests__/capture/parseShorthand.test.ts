import { parseCapture } from '@/domain/capture/parseCapture';

/** A Tuesday. */
const today = '2027-01-12';
const parseDrafts = (text, literalIds?) => parseCapture(text, { today, literalIds }).drafts;

describe('duration', () => {
  test.each([
    ['5m', 5],
    ['90m', 90],
    ['120 min', 120],
    ['45mins', 45],
    ['for 20 Minutes', 20],
    ['8h', 480],
    ['2 HRS', 120],
    ['2h 15m', 135],
    ['2h15m', 135],
    ['1h30', 90],
    ['1.5h', 90],
    ['1,5 hours', 90],
    ['for 1 hour and 30 minutes', 90],
    ['for half an hour', 30],
    ['(45m)', 45],
    ['~45m', 45],
    ['(~45 min)', 45],
    ['- 45m', 45],
    ['４５ｍ', 45],
    ['45\u00a0min.', 45],
  ])('parses %j', (phrase, estimateMin) => {
    expect(parseDrafts(`Revise ${phrase}`)).toEqual([{ title: 'Revise', estimateMin }]);
  });

  test('a particle does not need what follows it', () => {
    expect(parseDrafts('Work out 30m')).toEqual([{ title: 'Work out', estimateMin: 30 }]);
  });

  test('parses only the last of two', () => {
    expect(parseDrafts('Watch 60 Minutes 1h')).toEqual([{ title: 'Watch 60 Minutes', estimateMin: 60 }]);
  });
});

describe('day', () => {
  test.each([
    ['today', '2027-01-12'],
    ['Tomorrow', '2027-01-13'],
    ['tomorrow.', '2027-01-13'],
    ['tmrw', '2027-01-13'],
    ['tmr', '2027-01-13'],
    ['Friday', '2027-01-15'],
    ['on fri', '2027-01-15'],
    ['on Thurs.', '2027-01-14'],
    ['on Sun', '2027-01-17'],
    ['on Tuesday', '2027-01-19'],
  ])('parses %j', (phrase, date) => {
    expect(parseDrafts(`Dentist ${phrase}`)).toEqual([{ title: 'Dentist', date }]);
  });

  test.each([
    'Call Max',
    'Email Ash',
    'Leave early',
    'Do the laundry first',
    'Buy vitamin A',
    'Plan next week',
  ])('parses the day after %j', (title) => {
    expect(parseDrafts(`${title} tomorrow`)).toEqual([{ title, date: '2027-01-13' }]);
  });

  test('parses a weekday after "the week"', () => {
    expect(parseDrafts('Plan the week on Sunday')).toEqual([{ title: 'Plan the week', date: '2027-01-17' }]);
  });

  test.each(['Dentist next week on Friday', 'Dentist a week on Friday', 'Dentist 22 Jan, Friday'])(
    'reads a weekday in the week that the line names: %j',
    (text) => {
      expect(parseDrafts(text)).toEqual([{ title: 'Dentist', date: '2027-01-22' }]);
    },
  );

  test('crosses the end of a year', () => {
    expect(parseCapture('Dentist tomorrow', { today: '2026-12-31' }).drafts[0].date).toBe('2027-01-01');
  });
});

describe('time', () => {
  test.each([
    ['at 15:30', '15:30'],
    ['at 9:30', '09:30'],
    ['at 03:30', '03:30'],
    ['3pm', '15:00'],
    ['at 3 p.m.', '15:00'],
    ['9:15 AM', '09:15'],
    ['9:15\u202fPM', '21:15'],
    ['9.15am', '09:15'],
    ['12am', '00:00'],
    ['12pm', '12:00'],
    ['at noon', '12:00'],
    ['@ 3pm', '15:00'],
  ])('parses %j at the end', (phrase, startTime) => {
    expect(parseDrafts(`Dentist ${phrase}`)).toEqual([{ title: 'Dentist', startTime }]);
  });

  test.each([
    ['9:00', '09:00', undefined],
    ['9:00 -', '09:00', undefined],
    ['3pm:', '15:00', undefined],
    ['- [ ] 08:30 - 09:15', '08:30', 45],
    ['9–10am', '09:00', 60],
    ['11-1pm', '11:00', 120],
    ['2:30 to 4 pm', '14:30', 90],
    ['12:30-1:30', '12:30', 60],
    ['23:00-01:00', '23:00', 120],
    ['１４：００～１５：００', '14:00', 60],
  ])('parses %j at the start', (phrase, startTime, estimateMin) => {
    expect(parseDrafts(`${phrase} Email`)).toEqual([{ title: 'Email', startTime, estimateMin }]);
  });

  test.each([
    'Dentist 31 Feb at 3pm',
    'Dentist 3/4 at 3pm',
    'Dentist Monday or Friday at 3pm',
    'Gym Monday and Friday 7am',
    'Dentist in March at 3pm',
    'Book a table for Friday at 8pm',
    'Move the dentist to Friday 3pm',
    'Conference 15-17 Jan 9am',
    'Dentist Monday 15 Jan 3pm',
  ])('leaves the time in a title that names an unresolved day: %j', (text) => {
    expect(parseDrafts(text)).toEqual([{ title: text }]);
  });

  test.each([
    'Plan tomorrow’s lesson',
    'Rehearse the Friday demo',
    'Revise SAT maths',
    'Buy 1/2 inch screws',
    'Work on monthly figures',
    'Do 20 marketing calls',
  ])('parses the time after %j, which schedules no day', (title) => {
    expect(parseDrafts(`${title} at 3pm`)).toEqual([{ title, startTime: '15:00' }]);
  });
});

describe('combinations', () => {
  test.each([
    'tomorrow at 3pm 45m !',
    '! 45m 3pm tomorrow',
    'at 3pm ! tomorrow for 45 min',
    '45m, tomorrow, 3pm !',
  ])('parses the parts in any order: %j', (phrase) => {
    expect(parseDrafts(`Dentist ${phrase}`)).toEqual([
      { title: 'Dentist', date: '2027-01-13', startTime: '15:00', estimateMin: 45, isStarred: true },
    ]);
  });

  test('drops the comma before a part', () => {
    expect(parseDrafts('Call the bank, 20m')).toEqual([{ title: 'Call the bank', estimateMin: 20 }]);
  });

  test('an ambiguous part stays while the others apply', () => {
    expect(parseDrafts('Prepare slides for Friday 30m')).toEqual([
      { title: 'Prepare slides for Friday', estimateMin: 30 },
    ]);
  });

  test('a range leaves a second duration in the title', () => {
    expect(parseDrafts('9-10am Plank 5 min')).toEqual([
      { title: 'Plank 5 min', startTime: '09:00', estimateMin: 60 },
    ]);
  });

  test('a part kept as text returns to the title while the others still apply', () => {
    const text = 'Read USA Today 20m';
    const dayPart = parseCapture(text, { today }).draftParts[0].find((part) => part.kind === 'day');
    expect(parseDrafts(text, [dayPart.id])).toEqual([{ title: 'Read USA Today', estimateMin: 20 }]);
  });
});

describe('an ambiguous phrase stays in the title', () => {
  test.each([
    'Worksheet 4H',
    'Buy 3M tape',
    'Raise 15M',
    'Find a 24h pharmacy',
    'Run 400m',
    'Swim 100m',
    'Plank 4 min',
    'Fast 120 hours',
    'Rope 1.5m',
    'Revise 2 x 25 min',
    'Revise 20-30 min',
    'Revise 20 - 30 min',
    'Check the oven in 20 min',
    'Nap in 1h 30m',
    'Stretch every 2 hours',
    'Ask for £20 an hour',
    '45m',
    '1h 30m',
    'for 20 min',
    'tomorrow',
    'tomorrow at 3pm',
    '!',
    'Fix the 3rd stair',
    'Buy 1/2 inch screws',
    'Ask if we may park',
    'Sit in the sun',
    'Revise for the SAT',
    'Prepare slides for tomorrow',
    'Deals for Black Friday',
    'Gym Monday and Friday',
    'Gym Monday, Friday',
    'Gym Monday - Friday',
    'Is it tomorrow?',
    'Finish by 5pm',
    'Shop opens 9am - 5pm',
    'Call mum!',
    'Call mum !!',
    'Read John 3:16',
    '1:1 with the tutor',
    '16:9 crop',
    '50:50 split',
    '2-3 apples',
    'Meet at 25:00',
    'Sell at 15.30',
    'Watch High Noon',
    '9:00 - 10:00',
    'Ask the constructor',
  ])('%j', (text) => {
    expect(parseDrafts(text)).toEqual([{ title: text }]);
  });
});
