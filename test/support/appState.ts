import { act } from '@testing-library/react-native';
import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { AppState, Linking } from 'react-native';

const appStateListeners = new Set();
const linkListeners = new Set();

function addListener(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

/** The preset's AppState and Linking mocks drop their listeners. `link` is the link that launches the app. */
export function mockSystemEvents(link) {
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((type, listener) =>
    addListener(type === 'change' ? appStateListeners : new Set(), listener),
  );
  Linking.addEventListener.mockImplementation((_type, listener) => addListener(linkListeners, listener));
  getLinkingURL.mockReturnValue(link ? `tidebox://${link}` : null);
  clearInitialURL.mockImplementation(() => getLinkingURL.mockReturnValue(null));
}

export async function setAppState(status) {
  AppState.currentState = status;
  await act(async () => appStateListeners.forEach((listener) => listener(status)));
}

/** Opens `tidebox://<link>` in the running app. */
export async function openLink(link) {
  await act(async () => linkListeners.forEach((listener) => listener({ url: `tidebox://${link}` })));
}
