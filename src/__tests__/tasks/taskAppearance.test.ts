import { getTaskAppearance } from '@/domain/tasks/taskAppearance';

const TITLES_BY_ICON = {
  'document-text': ['History essay', 'Write thesis intro', 'Lab report', 'Update CV', 'Fill in visa form'],
  book: ['Read chapter 4', 'Return library books', 'Book club'],
  school: ['Psychology lecture', 'Maths homework', 'Study for chemistry', 'Spanish lesson'],
  call: ['Call the dentist', 'Ring grandma', '📞 Call mum', 'Client call'],
  mail: ['Reply to landlord', 'Email Dr Lee', 'Clean up inbox', 'Post the parcel', 'Write to Sam'],
  card: ['Pay rent', 'Phone bill', 'Tax return', 'Cancel subscription'],
  cart: ['Buy running shoes', 'Order cat food', 'Run errands', 'Groceries'],
  home: ['Descale the kettle', 'Bins out', 'Laundry', 'Clean the bike', 'Make the bed'],
  hammer: ['Fix dripping tap', 'Repair bike'],
  'code-slash': ['Fix login bug', 'Run the tests'],
  barbell: ['Gym', 'Run', 'Morning run', 'Go for a run', 'Run 5k', '10k run', 'Yoga class', 'GYM!'],
  walk: ['Lunch walk', 'Hike with Jo', '10,000 steps'],
  paw: ['Walk the dog', 'Vet appointment'],
  car: ['School run', 'Pick up the kids', 'Driving lesson'],
  medkit: ['Book dentist', 'Ask Dr Lee about results', 'Eye exam', 'Take meds'],
  restaurant: ['Lunch with Sam', 'Meal prep'],
  cafe: ['Coffee with Ana', 'Break'],
  people: ['Team meeting', 'Stand-up', 'Job interview'],
  gift: ['Plan birthday party'],
  airplane: ['Book flights', 'Renew passport'],
  leaf: ['Repot the basil', 'Water the plants'],
  'musical-notes': ['Piano lesson'],
  water: ['Drink water', '8 glasses of water', 'Cold shower', 'Floss'],
  'phone-portrait': ['No phone in bed', 'Put the phone away', 'Phone off by ten'],
  calendar: ['Book a table'],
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
  '会議の準備',
])('"%s" has the default appearance', (title) => {
  expect(getTaskAppearance({ title })).toEqual({ icon: 'bookmark', color: 'slate' });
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
