import { screen } from '@testing-library/react-native';

import { listDates } from '@/domain/dates/calendarDates';
import * as habitToneModule from '@/hooks/layout/useHabitTone';
import { pressControl } from '@test/support/interactions';
import { renderApp } from '@test/support/renderApp';

import { seedHabit } from './seedHabit';

function renderHabits(habitCount) {
  return renderApp({
    link: 'habits',
    seed: (context) => {
      for (let index = 0; index < habitCount; index += 1) {
        const color = `color-${index}`;
        seedHabit(context, { name: `Habit ${index}`, color, checkedDates: listDates('2027-01-10', 2) });
      }
    },
  });
}

/** Both rows call useHabitTone once for each render, and every habit has its own colour. */
async function listColorsRenderedByCheck(name) {
  const useHabitTone = jest.spyOn(habitToneModule, 'useHabitTone').mockClear();
  await pressControl(`${name} today`);
  return useHabitTone.mock.calls.flat();
}

test('a check re-renders only that habit’s check row and board row', async () => {
  await renderHabits(5);

  expect(await listColorsRenderedByCheck('Habit 3')).toEqual(['color-3', 'color-3']);
});

test('with 100 habits, a check re-renders one row', async () => {
  await renderHabits(100);

  expect(await listColorsRenderedByCheck('Habit 7')).toEqual(['color-7']);
});

test('with 100 habits, only the rows near the viewport are mounted', async () => {
  await renderHabits(100);

  expect(screen.getAllByLabelText(/^Habit \d+, /).length).toBeLessThan(30);
});
