export const TIMER_ROUTES = { focus: 'FocusSession', routine: 'RoutineRunner' } as const;
