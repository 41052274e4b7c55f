import { screen } from '@testing-library/react-native';

import { pressControl } from '@test/support/interactions';
import { renderApp } from '@test/support/renderApp';
import { seedTask, seedTimebox } from '@test/support/seeds';
import { dragTaskFromTray, listTimeboxLabels, seedTaskWithTimebox } from '@test/support/timeline';

const renderStep = (seed) => renderApp({ link: 'plan?step=timebox', seed });
const seedTrayTask = (context) => seedTask(context, { id: 'call', title: 'Call', estimateMin: 20 });

describe('a suggested time', () => {
  function seedTwoTrayTasks(context) {
    seedTask(context, { title: 'Essay', estimateMin: 600, order: 0 });
    seedTask(context, { title: 'Call', estimateMin: 20, order: 1 });
  }

  test('places one sitting of a long task', async () => {
    await renderStep(seedTwoTrayTasks);
    await pressControl('Schedule Essay at 09:00');
    expect(listTimeboxLabels()).toEqual(['Essay, 09:00 – 11:00, planned']);
  });

  test('stays when a later one is applied first', async () => {
    await renderStep(seedTwoTrayTasks);
    await pressControl('Schedule Call at 11:00');
    expect(screen.getByLabelText('Schedule Essay at 09:00')).toBeOnTheScreen();
  });

  test('is reverted by Undo', async () => {
    await renderStep(seedTrayTask);
    await pressControl('Schedule Call at 09:00');
    await pressControl('Undo');
    expect(listTimeboxLabels()).toEqual([]);
  });

  test('is not offered when the working hours are full', async () => {
    await renderStep((context) => {
      seedTimebox(context, { title: 'Conference', time: '09:00', durationMinutes: 420 });
      seedTimebox(context, { title: 'Dinner', time: '16:00', durationMinutes: 360 });
      seedTrayTask(context);
    });
    expect(screen.queryByLabelText(/^Schedule Call/)).toBeNull();
    expect(screen.getByText('Pick a time')).toBeOnTheScreen();
  });
});

describe('the tray', () => {
  test('a dropped task snaps to the grid, in start and in length', async () => {
    await renderStep(seedTrayTask);
    await dragTaskFromTray('call', '14:20');
    expect(listTimeboxLabels()).toEqual(['Call, 14:15 – 14:45, planned']);
  });

  test('a dropped task leaves the tray', async () => {
    await renderStep(seedTrayTask);
    await dragTaskFromTray('call', '14:20');
    expect(screen.getByText('Everything has a time')).toBeOnTheScreen();
  });

  test('a task that is dropped back on the tray stays there', async () => {
    await renderStep(seedTrayTask);
    await dragTaskFromTray('call', null);
    expect(listTimeboxLabels()).toEqual([]);
    expect(screen.getByText('1 to place')).toBeOnTheScreen();
  });

  test('a tap suggests the first free time', async () => {
    await renderStep((context) => {
      seedTaskWithTimebox(context, 'Report', '09:00', { durationMinutes: 60 });
      seedTrayTask(context);
    });
    await pressControl('Place Call, 20 min');
    await pressControl('Place at 10:00');
    expect(listTimeboxLabels()).toContain('Call, 10:00 – 10:30, planned');
  });

  test('a tap lets the user pick any time and length', async () => {
    await renderStep(seedTrayTask);
    await pressControl('Place Call, 20 min');
    await pressControl('Hour 16');
    await pressControl('Minute 45');
    await pressControl('Increase timebox length');
    await pressControl('Place at 16:45');
    expect(listTimeboxLabels()).toEqual(['Call, 16:45 – 17:30, planned']);
  });
});
