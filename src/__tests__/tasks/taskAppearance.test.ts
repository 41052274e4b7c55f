import { getTaskAppearance } from '@/domain/tasks/taskAppearance';

const TITLES_BY_ICON = {
  'document-text': [
    'History essay',
    'Write thesis intro',
    'Lab report',
    'Update CV',
    'Fill in visa form',
    'Fix typo in the intro',
  ],
  book: ['Read chapter 4', 'Return library books', 'Book club'],
  school: [
    'Psychology lecture',
    'Maths homework',
    'Study for chemistry',
    'Spanish lesson',
    'Learn Spanish',
    'Maths test',
    'Learn to knit',
  ],
  call: ['Call the dentist', 'Ring grandma', '📞 Call mum', 'Client call'],
  mail: ['Reply to landlord', 'Email Dr Lee', 'Clean up inbox', 'Post the parcel', 'Write to Sam'],
  card: [
    'Pay rent',
    'Phone bill',
    'Tax return',
    'Cancel subscription',
    'Cancel gym membership',
    'Transfer £50 to Jo',
  ],
  cart: [
    'Buy running shoes',
    'Order cat food',
    'Run errands',
    'Groceries',
    'Get milk',
    'Oat milk',
    'Batteries',
  ],
  home: [
    'Descale the kettle',
    'Bins out',
    'Change the beds',
    'Laundry',
    'Clean the bike',
    'Make the bed',
    'Gas meter reading',
    'Sort the garage',
  ],
  hammer: [
    'Fix dripping tap',
    'Repair bike',
    'Paint the fence',
    'Paint the hallway',
    'Change smoke alarm batteries',
  ],
  'code-slash': ['Fix login bug', 'Run the tests', 'Write tests', 'Review PR'],
  barbell: [
    'Gym',
    'Run',
    'Morning run',
    'Go for a run',
    'Run 5k',
    '10k run',
    'Yoga class',
    'GYM!',
    'Spin class',
    'Push-ups',
  ],
  walk: ['Lunch walk', 'Hike with Jo', '10,000 steps'],
  paw: ['Walk the dog', 'Vet appointment'],
  car: ['School run', 'Pick up the kids', 'Driving lesson', 'Change tyres'],
  medkit: ['Book dentist', 'Dr appointment', 'Eye exam', 'Take meds', 'Iron supplement'],
  restaurant: [
    'No sugar',
    'Lunch with Sam',
    'Meal prep',
    'Make packed lunches',
    'Learn to make bread',
    'Boil eggs',
  ],
  cafe: ['Coffee with Ana', 'Break'],
  people: ['Team meeting', 'Stand-up', 'Job interview', 'Sync with Priya'],
  gift: ['Plan birthday party', 'Christmas presents'],
  airplane: ['Book flights', 'Renew passport'],
  leaf: ['Repot the basil', 'Water the plants'],
  'musical-notes': ['Piano lesson'],
  water: ['Drink water', '8 glasses of water', 'Cold shower', 'Floss', 'Wash hair'],
  'phone-portrait': ['No phone in bed', 'Put the phone away', 'Phone off by ten'],
  calendar: ['Book a table'],
  football: ['Golf course'],
  film: ['Edit video', 'Watch Netflix'],
  'game-controller': ['Board game night'],
  heart: ['Gratitude', 'Date night', 'Visit grandma'],
  briefcase: ['Night shift', 'Submit timesheet'],
  bed: ['Bed by 11', 'Lights out', 'Go to bed'],
};

test.each(Object.entries(TITLES_BY_ICON).flatMap(([icon, titles]) => titles.map((title) => [title, icon])))(
  '"%s" has the icon %s',
  (title, expected) => {
    expect(getTaskAppearance({ title }).icon).toBe(expected);
  },
);

test.each([
  'Get ready',
  'Dry run',
  'Run the numbers',
  'Fire safety training',
  'Exercise 4.2',
  'Work out the dates',
  'Walk through the contract',
  'Charge phone',
  'Ask Bill',
  'Break down the project',
  'Back up hard drive',
  'Bank holiday',
  'Charge camera batteries',
  'Transfer photos',
  'Order of service',
  'Third party licences',
  'Stretch goals',
  'Shift the sofa',
  '会議の準備',
])('"%s" has the default appearance', (title) => {
  expect(getTaskAppearance({ title })).toEqual({ icon: 'bookmark', color: 'slate' });
});

describe.each([
  [
    'a compound is not read as its words',
    [
      ['Hot dog buns', 'bookmark'],
      ['CAT scan', 'bookmark'],
      ['Food bank donation', 'bookmark'],
      ['Cling film', 'bookmark'],
      ['Tea towels', 'bookmark'],
      ['Plant cell diagram', 'bookmark'],
      ['Half term break', 'bookmark'],
      ['Baby shower', 'gift'],
      ['Office hours', 'school'],
    ],
  ],
  [
    'the rest of the title decides beside a compound',
    [
      ['Buy hot dog buns', 'cart'],
      ['Hot dogs for the party', 'gift'],
      ['Walk-in clinic', 'medkit'],
      ['Book fair money', 'card'],
    ],
  ],
  [
    'a leading noun is not read as a verb',
    [
      ['Ring binder', 'bookmark'],
      ['Post-its', 'bookmark'],
      ['Book bag', 'bookmark'],
      ['Iron levels test', 'bookmark'],
      ['Drive backup', 'bookmark'],
      ['Phone repair', 'hammer'],
    ],
  ],
  [
    'the last noun outranks those before it',
    [
      ['Pharmacy exam', 'school'],
      ['Therapy essay', 'document-text'],
      ['School trip form', 'document-text'],
      ['Lunch money', 'card'],
    ],
  ],
  [
    'a word in another sense is no keyword',
    [
      ['Vet the babysitter', 'bookmark'],
      ['Litter pick with Cubs', 'bookmark'],
      ['Tummy bug', 'bookmark'],
      ['Practise letters', 'bookmark'],
      ['Report broken streetlight', 'bookmark'],
      ['Express milk', 'bookmark'],
      ['Do the rest', 'bookmark'],
      ['Meet Dr Shah', 'people'],
    ],
  ],
])('%s', (_rule, cases) => {
  test.each(cases)('"%s" has the icon %s', (title, expected) => {
    expect(getTaskAppearance({ title }).icon).toBe(expected);
  });
});

test('a stored icon overrides the keywords and sets the default colour', () => {
  expect(getTaskAppearance({ title: 'Gym', icon: 'heart' })).toEqual({ icon: 'heart', color: 'pink' });
});

test('a stored colour keeps the keyword icon', () => {
  expect(getTaskAppearance({ title: 'Gym', color: 'blue' })).toEqual({ icon: 'barbell', color: 'blue' });
});

test('an unknown stored icon and colour fall back to the keywords', () => {
  const appearance = getTaskAppearance({ title: 'Gym', icon: 'constructor', color: 'gold' });

  expect(appearance).toEqual({ icon: 'barbell', color: 'green' });
});
