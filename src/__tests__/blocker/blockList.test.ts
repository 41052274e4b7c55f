import { listBlockListItems, toggleBlockRule } from '@/domain/blocking/blockList';

const createApp = (label) => ({ packageName: `example.${label}`, label, iconUri: 'icon' });
const createRule = (label) => ({ packageName: `example.${label}`, label });

test('adding an app stores its name and label without its icon', () => {
  expect(toggleBlockRule([], createApp('Chat'))).toEqual([createRule('Chat')]);
});

test('toggling a listed app removes only that app', () => {
  const rules = [createRule('Chat'), createRule('News')];

  expect(toggleBlockRule(rules, createApp('Chat'))).toEqual([createRule('News')]);
});

test('listed apps come first, and each part is alphabetical whatever the case', () => {
  const apps = ['Zoo', 'News', 'eBooks', 'Videos', 'Chat'].map(createApp);

  const items = listBlockListItems(apps, [createRule('Videos'), createRule('News')]);

  expect(items.map(({ label }) => label)).toEqual(['News', 'Videos', 'Chat', 'eBooks', 'Zoo']);
});

test('a listed app that is no longer installed keeps a row', () => {
  expect(listBlockListItems([], [createRule('Chat')])).toEqual([{ ...createRule('Chat'), iconUri: null }]);
});
