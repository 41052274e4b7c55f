import { screen } from '@testing-library/react-native';

import { listDates } from '@/domain/dates/calendarDates';
import * as habitToneModule from '@/hooks/layout/useHabitTone';
import { pressControl } from '@test/support/interactions';
import { renderApp } from '@test/support/renderApp';

import { seedHabit } from './seedHabit';

test('with 20 habits, a check re-renders only that habit’s check row and board row', async () => {
  await renderApp({
    link: 'habits',
    seed: (context) => {
      for (let index = 0; index < 20; index += 1) {
        const color = `color-${index}`;
        seedHabit(context, { name: `Habit ${index}`, color, checkedDates: listDates('2027-01-01', 11) });
      }
    },
  });
  // Both rows call useHabitTone once for each render, and every habit has its own colour.
  const useHabitTone = jest.spyOn(habitToneModule, 'useHabitTone');

  await pressControl('Habit 7 today');

  expect(screen.getByLabelText('Habit 7, 12-day streak')).toBeOnTheScreen();
  expect(useHabitTone.mock.calls).toEqual([['color-7'], ['color-7']]);
});
