import { screen } from '@testing-library/react-native';

import { pressControl } from '@test/support/interactions';
import { renderApp } from '@test/support/renderApp';
import { seedTask, seedTimebox } from '@test/support/seeds';
import {
  dragTaskFromTray,
  dragTimebox,
  listTimeboxLabels,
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
