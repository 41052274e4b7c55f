import { createWidget } from 'expo-widgets';

import { createDeviceWidgets } from '@/services/widgets/createDeviceWidgets';
import { darkColors, lightColors } from '@/theme';

import { createSnapshot, toInstant } from './snapshotFixtures';

jest.mock('expo-widgets', () => ({ createWidget: jest.fn(() => ({ updateTimeline: jest.fn() })) }));

// The widget extension's runtime, with the stubs that expo-widgets bundles into it.
jest.mock('expo', () => jest.requireActual('expo-widgets/bundle/expo-stub'));
jest.mock('react/jsx-runtime', () => jest.requireActual('expo-widgets/bundle/jsx-runtime-stub'));
jest.requireActual('expo-widgets/bundle');

const NOW = toInstant('12T10:00');

const widgets = createDeviceWidgets();
const [widgetName, layoutSource] = createWidget.mock.lastCall;
const { updateTimeline } = createWidget.mock.results[0].value;

// As in the extension, the layout sees only globals, so a reference to its module throws.
globalThis.__expoWidgetLayout = new Function(`return ${layoutSource}`)();

function listNodes(node) {
  return [node, ...[node.props.children].flat().filter(Boolean).flatMap(listNodes)];
}

function renderProps(props, environment) {
  const defaults = { widgetFamily: 'systemMedium', colorScheme: 'light' };
  return listNodes(globalThis.__expoWidgetRender(props, { ...defaults, ...environment }));
}

async function publishTimeline(overrides) {
  await widgets.updateSnapshot(createSnapshot(overrides));
  return updateTimeline.mock.lastCall[0];
}

async function renderCurrentEntry(overrides, environment) {
  const entries = await publishTimeline(overrides);
  return renderProps(entries.findLast(({ date }) => date <= NOW).props, environment);
}

const listTexts = (nodes) => nodes.flatMap(({ props }) => props.text ?? []);
const getWidgetUrl = ([root]) => root.props.modifiers.find(({ $type }) => $type === 'widgetURL').url;

test('the widget has the name that app.json declares', () => {
  const [, options] = require('../../../app.json').expo.plugins.find(([name]) => name === 'expo-widgets');

  expect(options.widgets.map(({ name }) => name)).toEqual([widgetName]);
});

test('the timeline has an entry at each boundary, at midnight and at the expiry of Pro', async () => {
  const entitlement = { pro: true, productId: 'pro_monthly', expiresAt: toInstant('13T08:00') };

  const entries = await publishTimeline({ entitlement });

  expect(entries.map(({ date }) => date.getTime())).toEqual(
    ['12T00:00', '12T09:30', '12T10:45', '12T13:00', '12T13:30', '13T00:00', '13T08:00'].map(toInstant),
  );
});

test('the props hold no null, which a property list cannot store', async () => {
  expect(JSON.stringify(await publishTimeline())).not.toContain('null');
});

test('the medium widget shows the current timebox and the habits', async () => {
  expect(listTexts(await renderCurrentEntry())).toEqual([
    'Tue 12 Jan',
    'Now, until 10:45',
    'Write',
    'Habits · 1 of 2',
    'Read',
    'Drink water',
  ]);
});

test('the timebox, the add button and the habits each open their screen', async () => {
  const nodes = await renderCurrentEntry();

  expect(getWidgetUrl(nodes)).toBe('tidebox://today?timeboxId=write');
  expect(nodes.flatMap(({ props }) => props.destination ?? [])).toEqual([
    'tidebox://capture',
    'tidebox://habits',
  ]);
});

test('the small widget summarises the habits', async () => {
  const nodes = await renderCurrentEntry({}, { widgetFamily: 'systemSmall' });

  expect(listTexts(nodes)).toEqual(['Tue 12 Jan', 'Now, until 10:45', 'Write', 'Habits · 1 of 2']);
});

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s view uses its theme', async (colorScheme, colors) => {
  const title = (await renderCurrentEntry({}, { colorScheme })).find(({ props }) => props.text === 'Write');

  expect(JSON.stringify(title.props.modifiers)).toContain(colors.text);
});

test('an empty day offers to plan it and to add a habit', async () => {
  const nodes = await renderCurrentEntry({ timeboxes: [], habits: [] });

  expect(listTexts(nodes)).toEqual(expect.arrayContaining(['Plan your day', 'Add your first habit']));
});

test('the locked widget opens the Paywall', async () => {
  expect(getWidgetUrl(await renderCurrentEntry({ entitlement: null }))).toBe('tidebox://pro?feature=widgets');
});

test('the placeholder renders without props', () => {
  expect(listTexts(renderProps({}))).toEqual(['Open Tidebox']);
});

test('the timebox is drawn with the symbol and colour of its task', async () => {
  const symbol = (await renderCurrentEntry()).find(({ props }) => props.systemName === 'doc.text.fill');

  expect(JSON.stringify(symbol.props)).toContain(lightColors.violet.base);
});

test('the Lock Screen size shows only the headline, and opens it', async () => {
  const nodes = await renderCurrentEntry({}, { widgetFamily: 'accessoryRectangular' });

  expect(listTexts(nodes)).toEqual(['Now, until 10:45', 'Write']);
  expect(getWidgetUrl(nodes)).toBe('tidebox://today?timeboxId=write');
});

test('the Lock Screen size of the locked widget opens the Paywall', async () => {
  const nodes = await renderCurrentEntry({ entitlement: null }, { widgetFamily: 'accessoryRectangular' });

  expect(getWidgetUrl(nodes)).toBe('tidebox://pro?feature=widgets');
});

test('only a right-to-left name is aligned to the right', async () => {
  const habits = [
    { id: 'read', name: 'Read', color: 'violet' },
    { id: 'walk', name: 'הליכה', color: 'blue' },
  ];

  const nodes = await renderCurrentEntry({ habits });

  const alignedNodes = nodes.filter(({ props }) =>
    props.modifiers?.some(({ alignment }) => alignment === 'trailing'),
  );
  expect(listTexts(alignedNodes)).toEqual(['הליכה']);
});
