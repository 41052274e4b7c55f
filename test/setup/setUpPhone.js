require('react-native-reanimated').setUpTests();

jest.mock('expo-linking', () => ({
  addEventListener: (type, listener) => require('react-native').Linking.addEventListener(type, listener),
  getLinkingURL: jest.fn(() => null),
  clearInitialURL: jest.fn(),
}));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// FlashList's own jestSetup.js replaces the list with an export that version 2.0.2 lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 56 }),
}));

// The preset reports version 1000.0, so @react-navigation/stack reads this deprecated export, which warns.
Object.defineProperty(require('react-native'), 'InteractionManager', { value: undefined });

// The preset's scroll views have no native tag, which Reanimated warns about.
require('react-native').ScrollView.prototype.getScrollableNode.mockReturnValue(1);

// The preset's Modal never calls `onShow`, which a phone does once the modal is presented.
require('react-native').Modal.prototype.componentDidMount = function () {
  this.props.onShow?.();
};
