import type { RecordFields, Task } from '@/contracts/records';

type TaskTemplate = Pick<
  Task,
  'title' | 'notes' | 'label' | 'color' | 'icon' | 'steps' | 'estimateMin' | 'isEstimateTyped'
>;
export type TimeTemplate = Pick<
  RecordFields<'taskSeries'>,
  'startTime' | 'timeboxMinutes' | 'isAfterMidnight'
>;

/** The values that a series gives to each occurrence. */
export type SeriesTemplate = TaskTemplate & TimeTemplate;

/** The values that a task and a series share. An unset one is null, and no step is checked. */
export function getTaskTemplate(source: TaskTemplate): TaskTemplate {
  const {
    title,
    notes = null,
    label = null,
    color = null,
    icon = null,
    steps = [],
    estimateMin = null,
  } = source;
  return {
    title,
    notes,
    label,
    color,
    icon,
    estimateMin,
    ...(source.isEstimateTyped && { isEstimateTyped: true }),
    steps: steps.map((step) => ({ id: step.id, title: step.title })),
  };
}

/** The values of `template` that differ from those of `previousTemplate`. */
export function getChangedValues(
  previousTemplate: SeriesTemplate,
  template: SeriesTemplate,
): Partial<SeriesTemplate> {
  return Object.fromEntries(
    Object.entries(template).filter(
      ([field, value]) =>
        JSON.stringify(value) !== JSON.stringify(previousTemplate[field as keyof SeriesTemplate]),
    ),
  );
}

/** For a series that generates nothing more, so that no text outlives its tasks. */
export const CLEARED_TEXT = { title: null, notes: null, label: null, steps: [] };
