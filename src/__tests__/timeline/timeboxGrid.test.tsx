import { fireEvent, screen } from '@testing-library/react-native';

import { enterText, pressControl } from '@test/support/interactions';
import { readStoredRecords, renderApp } from '@test/support/renderApp';
import { seedTask } from '@test/support/seeds';
import { getTimeY, listTimeboxLabels, seedTaskWithTimebox, showWholeDay } from '@test/support/timeline';

const renderStep = (seed) => renderApp({ link: 'plan?step=timebox', seed });
const seedTrayTask = (context) => seedTask(context, { id: 'call', title: 'Call', estimateMin: 20 });
const seedReport = (context) => seedTaskWithTimebox(context, 'Report', '10:00', { durationMinutes: 60 });

function seedReportAndTrayTask(context) {
  seedReport(context);
  seedTrayTask(context);
}

test('the grid runs from midnight to midnight', async () => {
  await renderStep();
  showWholeDay();
  expect(screen.getAllByText('00:00')).toHaveLength(2);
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
    const cells = screen.getByTestId('timeline-cells', { includeHiddenElements: true });
    fireEvent(cells, 'pressIn', { nativeEvent: { locationY: getTimeY('15:40') - getTimeY('00:00') } });
    fireEvent.press(cells);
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
