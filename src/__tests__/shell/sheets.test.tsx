import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal, TextInput } from 'react-native';

import { enterText, pressControl, TRANSITION_DURATION_MS } from '@test/support/interactions';
import { openLink, readStoredRecords, renderApp, settleApp } from '@test/support/renderApp';
import { seedTimebox } from '@test/support/seeds';
import { seedTaskWithTimebox } from '@test/support/timeline';

afterEach(() => jest.restoreAllMocks());

const countModals = () => screen.UNSAFE_root.findAll(({ type }) => type === 'Modal').length;

async function followLink(link) {
  await openLink(link);
  await settleApp(TRANSITION_DURATION_MS);
}

/** Opens the task sheet inside the timebox sheet. */
async function openNestedSheet() {
  const services = await renderApp({
    link: 'plan?step=timebox',
    seed: (context) => seedTaskWithTimebox(context, 'Report', '10:00'),
  });
  await pressControl(/^Report, 10:00/);
  await pressControl('Edit task');
  return services;
}

describe('nested sheets', () => {
  test('share one modal', async () => {
    await openNestedSheet();
    expect(countModals()).toBe(1);
  });

  test('hide the covered sheet from screen readers', async () => {
    await openNestedSheet();
    expect(screen.queryByLabelText('Fixed time')).toBeNull();
  });

  test('close one at a time with the back button', async () => {
    await openNestedSheet();
    await act(async () => screen.UNSAFE_getByType(Modal).props.onRequestClose());
    expect(screen.queryByLabelText('Notes')).toBeNull();
    expect(screen.getByLabelText('Fixed time')).toBeOnTheScreen();
  });

  test('keep the task’s sheet open when its timebox leaves the day', async () => {
    await openNestedSheet();
    await pressControl('Day, Today');
    await pressControl('Tomorrow');
    expect(screen.getByLabelText('Day, Tomorrow')).toBeOnTheScreen();
  });

  test('close together when their task is deleted', async () => {
    await openNestedSheet();
    await pressControl('Drop or delete');
    await pressControl('Delete');
    expect(countModals()).toBe(0);
  });
});

describe('navigation', () => {
  test.each(['settings', 'habits', 'plan?step=brainstorm'])('to %s closes every sheet', async (link) => {
    await openNestedSheet();
    await followLink(link);
    expect(countModals()).toBe(0);
  });

  test('by a tapped notification closes every sheet', async () => {
    const { notifier } = await openNestedSheet();
    await act(async () => notifier.tapNotification({ link: 'retrospect' }));
    await settleApp(TRANSITION_DURATION_MS);
    expect(countModals()).toBe(0);
  });

  test('back to the screen does not reopen a closed sheet', async () => {
    await openNestedSheet();
    await followLink('settings');
    await pressControl('Back');
    expect(countModals()).toBe(0);
  });

  test('saves the text of a nested task sheet', async () => {
    const services = await openNestedSheet();
    await enterText('Notes', 'Two pages');
    await followLink('settings');
    expect((await readStoredRecords(services)).listAll('task')).toMatchObject([{ notes: 'Two pages' }]);
  });

  test('hides a form with unsaved edits until its screen returns', async () => {
    await renderApp({ link: 'habits' });
    await pressControl('New habit');
    await enterText('Name', 'Floss');
    await followLink('settings');
    expect(countModals()).toBe(0);
    await pressControl('Back');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Floss');
  });
});

describe('a field in a sheet', () => {
  test('with autoFocus mounts only after the modal is shown', async () => {
    jest.spyOn(Modal.prototype, 'componentDidMount').mockImplementationOnce(() => {});
    await renderApp({ link: 'habits' });
    await pressControl('New habit');
    expect(screen.queryByLabelText('Name')).toBeNull();
    fireEvent(screen.UNSAFE_getByType(Modal), 'show');
    expect(screen.getByLabelText('Name')).toHaveProp('autoFocus', true);
  });

  test('never renders its previous value after a keystroke', async () => {
    await renderApp({
      link: 'plan?step=timebox',
      seed: (context) => seedTimebox(context, { title: 'Lunch', time: '12:00' }),
    });
    await pressControl(/^Lunch, 12:00/);
    await pressControl('Rename');
    const renderedValues = [];
    const { render } = TextInput.prototype;
    jest.spyOn(TextInput.prototype, 'render').mockImplementation(function () {
      renderedValues.push(this.props.value);
      return render.call(this);
    });
    await act(async () => {
      // TextInput re-renders on every native change, which the preset's mock does not.
      screen.UNSAFE_getByType(TextInput).instance.forceUpdate();
      fireEvent.changeText(screen.getByLabelText('Name'), 'Lunch!');
    });
    expect(new Set(renderedValues)).toEqual(new Set(['Lunch!']));
  });
});
