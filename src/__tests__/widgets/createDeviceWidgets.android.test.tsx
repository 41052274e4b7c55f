import Ionicons from '@expo/vector-icons/Ionicons';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppRegistry, NativeModules } from 'react-native';

import { EMPTY_SNAPSHOT } from '@/domain/widgets/widgetNotices';
import { darkColors, lightColors } from '@/theme';

import { createSnapshot, toInstant } from './snapshotFixtures';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const WIDGET_INFO = { widgetName: 'TodayWidget', widgetId: 7, width: 320, height: 170 };

// Only the native module is replaced, so the library itself builds the view trees.
const nativeModule = {
  getWidgetInfo: jest.fn(async (name) => (name === WIDGET_INFO.widgetName ? [WIDGET_INFO] : [])),
  drawWidgetById: jest.fn(),
  requestPinWidget: jest.fn(async () => true),
};
NativeModules.AndroidWidget = nativeModule;
const { createDeviceWidgets } = jest.requireActual('@/services/widgets/createDeviceWidgets');

const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => {});
const widgets = createDeviceWidgets();
const runHeadlessTask = registerHeadlessTask.mock.calls[0][1]();

function listProps(tree) {
  return [tree.props, ...(tree.children ?? []).flatMap(listProps)];
}

function listDrawnProps(scheme = 'light') {
  return listProps(nativeModule.drawWidgetById.mock.lastCall[0][scheme]);
}

function listDrawnTexts() {
  return listDrawnProps().flatMap(({ text }) => text ?? []);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: toInstant('12T10:00') });
  nativeModule.drawWidgetById.mockClear();
  await AsyncStorage.clear();
});

test('an update draws the current timebox and the habits', async () => {
  await widgets.updateSnapshot(createSnapshot());

  expect(listDrawnTexts()).toEqual([
    'Tue 12 Jan',
    'Now, until 10:45',
    'Write',
    'Habits · 1 of 2',
    'Read',
    'Drink water',
  ]);
});

test('the add button, the timebox and the habits each open their screen', async () => {
  await widgets.updateSnapshot(createSnapshot());

  const links = listDrawnProps().filter(({ clickAction }) => clickAction === 'OPEN_URI');
  expect(
    links.map(({ accessibilityLabel, clickActionData }) => [accessibilityLabel, clickActionData.uri]),
  ).toEqual([
    ['Add a task', 'tidebox://capture'],
    ['Now, until 10:45. Write', 'tidebox://today?timeboxId=write'],
    ['Habits · 1 of 2. Read, not done. Drink water, done', 'tidebox://habits'],
  ]);
});

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s view uses its theme', async (scheme, colors) => {
  await widgets.updateSnapshot(createSnapshot());

  expect(listDrawnProps(scheme).find(({ text }) => text === 'Write').color).toBe(colors.text);
});

test('the periodic task draws the new day after midnight', async () => {
  await widgets.updateSnapshot(createSnapshot());
  jest.setSystemTime(toInstant('13T00:02'));

  await runHeadlessTask({ ...WIDGET_INFO, widgetAction: 'WIDGET_UPDATE' });

  expect(listDrawnTexts()).toEqual(
    expect.arrayContaining(['Wed 13 Jan', 'Plan your day', 'Habits · 0 of 2']),
  );
});

test('a short widget draws only the habits that fit', async () => {
  await widgets.updateSnapshot(createSnapshot());

  await runHeadlessTask({ ...WIDGET_INFO, height: 100, widgetAction: 'WIDGET_RESIZED' });

  expect(listDrawnTexts().slice(-2)).toEqual(['Habits · 1 of 2', 'Read']);
});

test('the locked widget opens the Paywall', async () => {
  await widgets.updateSnapshot(createSnapshot({ entitlement: null }));

  expect(listDrawnProps()[0].clickActionData).toEqual({ uri: 'tidebox://pro?feature=widgets' });
});

test('a widget added before the first launch asks for the app to be opened', async () => {
  await runHeadlessTask({ ...WIDGET_INFO, widgetAction: 'WIDGET_ADDED' });

  expect(listDrawnTexts()).toContain('Open Tidebox to see your day here.');
});

test('clearing leaves no title in storage', async () => {
  await widgets.updateSnapshot(createSnapshot());

  await widgets.updateSnapshot(EMPTY_SNAPSHOT);

  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain('Write');
});

test('the pin request names the widget', async () => {
  await expect(widgets.requestPinWidget()).resolves.toBe(true);
  expect(nativeModule.requestPinWidget).toHaveBeenCalledWith('TodayWidget');
});

test('the timebox is drawn with the icon and colour of its task', async () => {
  await widgets.updateSnapshot(createSnapshot());

  const drawnProps = listDrawnProps();
  expect(drawnProps.find(({ font }) => font === 'Ionicons').icon.codePointAt(0)).toBe(
    Ionicons.glyphMap['document-text'],
  );
  expect(drawnProps.find(({ text }) => text === 'Now, until 10:45').color).toBe(lightColors.violet.base);
});

test('only a right-to-left name is aligned to the right', async () => {
  const habits = [
    { id: 'read', name: 'Read', color: 'violet' },
    { id: 'walk', name: 'הליכה', color: 'blue' },
  ];

  await widgets.updateSnapshot(createSnapshot({ habits }));

  expect(listDrawnProps().filter(({ textAlign }) => textAlign === 'right')).toMatchObject([
    { text: 'הליכה' },
  ]);
});
