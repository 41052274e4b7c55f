import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';

import { enterText, pressControl } from '@test/support/interactions';
import { readStoredRecords, renderApp } from '@test/support/renderApp';
import { seedTask, seedTimebox } from '@test/support/seeds';
import {
  dragTaskFromTray,
  dragTimebox,
  listTimeboxLabels,
  resizeTimebox,
  seedTaskWithTimebox,
} from '@test/support/timeline';

const renderStep = (seed) => renderApp({ link: 'plan?step=timebox', seed });
const seedTrayTask = (context) => seedTask(context, { id: 'call', title: 'Call', estimateMin: 20 });
const seedReport = (context) => seedTaskWithTimebox(context, 'Report', '10:00', { durationMinutes: 60 });

function seedReportAndTrayTask(context) {
  seedReport(context);
  seedTrayTask(context);
}

function seedReportAndLunch(context) {
  seedReport(context);
  seedTimebox(context, { title: 'Lunch', time: '11:00' });
}

test('the grid runs from 00:00 to 24:00', async () => {
  await renderStep();
  expect(screen.getByText('00:00')).toBeOnTheScreen();
  expect(screen.getByText('24:00')).toBeOnTheScreen();
});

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
    expect(screen.getByText('1 left to place')).toBeOnTheScreen();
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

describe('a timebox', () => {
  test('moves by a drag', async () => {
    await renderStep(seedReport);
    await dragTimebox('Report', 95);
    expect(listTimeboxLabels()).toEqual(['Report, 11:30 – 12:30, planned']);
  });

  test('moves back on Undo', async () => {
    await renderStep(seedReport);
    await dragTimebox('Report', 95);
    await pressControl('Undo');
    expect(listTimeboxLabels()).toEqual(['Report, 10:00 – 11:00, planned']);
  });

  test('stays where it was when the system cancels the drag', async () => {
    await renderStep(seedReport);
    await dragTimebox('Report', 95, { finalState: State.CANCELLED });
    expect(listTimeboxLabels()).toEqual(['Report, 10:00 – 11:00, planned']);
  });

  test('grows by a drag of its bottom edge', async () => {
    await renderStep(seedReport);
    await resizeTimebox('Report', { fromMinutes: 60, toMinutes: 92 });
    expect(listTimeboxLabels()).toEqual(['Report, 10:00 – 11:30, planned']);
  });

  test('resizes by a tap in its sheet', async () => {
    await renderStep(seedReport);
    await pressControl(/^Report, 10:00/);
    await pressControl('Decrease timebox length');
    await pressControl('Close');
    expect(listTimeboxLabels()).toEqual(['Report, 10:00 – 10:45, planned']);
  });

  test('cannot be shortened below 15 minutes in its sheet', async () => {
    await renderStep((context) => seedTaskWithTimebox(context, 'Report', '10:00', { durationMinutes: 15 }));
    await pressControl(/^Report, 10:00/);
    expect(screen.getByLabelText('Decrease timebox length')).toBeDisabled();
  });

  test('moves by taps in its sheet', async () => {
    await renderStep(seedReport);
    await pressControl(/^Report, 10:00/);
    await pressControl('Move, 10:00 – 11:00');
    await pressControl('Hour 13');
    await pressControl('Move to 13:00');
    await pressControl('Close');
    expect(listTimeboxLabels()).toEqual(['Report, 13:00 – 14:00, planned']);
  });

  test('returns its task to the tray when it is removed', async () => {
    await renderStep(seedReport);
    await pressControl(/^Report, 10:00/);
    await pressControl('Remove from timeline');
    expect(listTimeboxLabels()).toEqual([]);
    expect(screen.getByLabelText('Place Report, 1h')).toBeOnTheScreen();
  });

  test('gives its task a second timebox', async () => {
    await renderStep(seedReport);
    await pressControl(/^Report, 10:00/);
    await pressControl('Add another timebox');
    await pressControl('Hour 15');
    await pressControl('Place at 15:00');
    await pressControl('Close');
    expect(listTimeboxLabels()).toEqual(['Report, 10:00 – 11:00, planned', 'Report, 15:00 – 16:00, planned']);
  });

  test('can be switched to a fixed time', async () => {
    const services = await renderStep(seedReport);
    await pressControl(/^Report, 10:00/);
    await pressControl('Fixed time');
    expect((await readStoredRecords(services)).getRecord('timebox', 'Report').isFixed).toBe(true);
  });

  test('with no task can be renamed', async () => {
    await renderStep((context) => seedTimebox(context, { title: 'Lunch', time: '12:00' }));
    await pressControl(/^Lunch, 12:00/);
    await pressControl('Rename');
    await enterText('Name', 'Team lunch');
    await pressControl('Finish renaming');
    await pressControl('Close');
    expect(listTimeboxLabels()).toEqual(['Team lunch, 12:00 – 12:30, planned']);
  });

  test('gets its name back on Undo', async () => {
    await renderStep((context) => seedTimebox(context, { title: 'Lunch', time: '12:00' }));
    await pressControl(/^Lunch, 12:00/);
    await pressControl('Rename');
    await enterText('Name', 'Team lunch');
    await pressControl('Finish renaming');
    await pressControl('Undo');
    await pressControl('Close');
    expect(listTimeboxLabels()).toEqual(['Lunch, 12:00 – 12:30, planned']);
  });

  test('gets its length back on Undo of a step', async () => {
    await renderStep(seedReport);
    await pressControl(/^Report, 10:00/);
    await pressControl('Decrease timebox length');
    await pressControl('Undo');
    await pressControl('Close');
    expect(listTimeboxLabels()).toEqual(['Report, 10:00 – 11:00, planned']);
  });
});

describe('an overlap', () => {
  test('is not stored when the user cancels', async () => {
    await renderStep(seedReportAndTrayTask);
    await dragTaskFromTray('call', '10:30');
    await pressControl('Cancel');
    expect(listTimeboxLabels()).toEqual(['Report, 10:00 – 11:00, planned']);
  });

  test('is striped on both timeboxes once the user confirms', async () => {
    await renderStep(seedReportAndTrayTask);
    await dragTaskFromTray('call', '10:30');
    await pressControl('Overlap anyway');
    expect(listTimeboxLabels()).toEqual([
      'Report, 10:00 – 11:00, planned, overlapping',
      'Call, 10:30 – 11:00, planned, overlapping',
    ]);
    expect(screen.getAllByTestId('overlap-stripes')).toHaveLength(2);
  });

  test('is named in the time picker, whose button then confirms it', async () => {
    await renderStep(seedReportAndTrayTask);
    await pressControl('Place Call, 20 min');
    await pressControl('Hour 10');
    expect(screen.getByText('Overlaps “Report”')).toBeOnTheScreen();
    expect(screen.getByLabelText('Overlap anyway')).toBeOnTheScreen();
  });

  test('with several entries is counted in the time picker', async () => {
    await renderStep((context) => {
      seedReportAndTrayTask(context);
      seedTimebox(context, { title: 'Coffee', time: '10:15' });
    });
    await pressControl('Place Call, 20 min');
    await pressControl('Hour 10');
    expect(screen.getByText('Overlaps “Report” and 1 more')).toBeOnTheScreen();
  });

  test('from a dragged timebox needs confirmation', async () => {
    await renderStep(seedReportAndLunch);
    await dragTimebox('Report', 30);
    expect(screen.getByText('That time is taken')).toBeOnTheScreen();
  });

  test('from a longer length in the sheet needs confirmation', async () => {
    await renderStep(seedReportAndLunch);
    await pressControl(/^Report, 10:00/);
    await pressControl('Increase timebox length');
    expect(screen.getByText('That time is taken')).toBeOnTheScreen();
  });

  test('with a done timebox needs no confirmation', async () => {
    await renderStep((context) => {
      seedTaskWithTimebox(context, 'Report', '10:00', { status: 'done' });
      seedTrayTask(context);
    });
    await dragTaskFromTray('call', '10:00');
    expect(listTimeboxLabels()).toContain('Call, 10:00 – 10:30, planned');
  });
});

describe('free time', () => {
  test('is counted from now to the end of the working hours', async () => {
    await renderStep(seedReport);
    expect(screen.getByText('1h planned · 12h free')).toBeOnTheScreen();
  });

  test('takes a fixed timebox with no task', async () => {
    await renderStep(seedReport);
    await pressControl('Add at 11:00, 11h free');
    await pressControl('Break or other');
    await pressControl('Lunch');
    await pressControl('Add timebox');
    expect(listTimeboxLabels()).toContain('Lunch, 11:00 – 11:30, planned, fixed time');
  });

  test('takes an unplaced task', async () => {
    await renderStep(seedReportAndTrayTask);
    await pressControl('Add at 11:00, 11h free');
    await pressControl('Call');
    await pressControl('Add timebox');
    expect(listTimeboxLabels()).toContain('Call, 11:00 – 11:30, planned');
  });

  test('takes a placed task once every task has a timebox', async () => {
    await renderStep(seedReport);
    await pressControl('Add at 11:00, 11h free');
    await pressControl('Report');
    await pressControl('Add timebox');
    expect(listTimeboxLabels()).toContain('Report, 11:00 – 12:00, planned');
  });

  test('takes a new task at the tapped time', async () => {
    const services = await renderStep();
    fireEvent.press(screen.getByTestId('timeline-cell-930', { includeHiddenElements: true }));
    await enterText('New task', 'Book dentist');
    await pressControl('Add timebox');
    expect(listTimeboxLabels()).toEqual(['Book dentist, 15:30 – 16:00, planned']);
    expect((await readStoredRecords(services)).listAll('task')).toMatchObject([{ title: 'Book dentist' }]);
  });

  test('keeps a typed name when its sheet is closed', async () => {
    await renderStep();
    await pressControl(/^Add at 09:00/);
    await enterText('New task', 'Book dentist');
    await pressControl('Close');
    await pressControl(/^Add at 09:00/);
    expect(screen.getByLabelText('New task')).toHaveDisplayValue('Book dentist');
  });

  test('refuses a name that is too long, and keeps it', async () => {
    await renderStep();
    await pressControl(/^Add at 09:00/);
    await enterText('New task', 'a'.repeat(201));
    expect(screen.getByText('A name holds up to 200 characters.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Add timebox')).toBeDisabled();
  });
});
