import { z } from 'zod';

import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from '@/contracts/limits';
import { MAX_LABEL_LENGTH } from '@/contracts/records/task';
import { toSingleLine } from '@/domain/text/splitLines';
import { formatCount } from '@/domain/text/formatCount';

import { STEP_LENGTH_MESSAGE } from './taskSteps';

/** The text fields of the task sheet. */
export const taskEditsSchema = z.object({
  title: z
    .string()
    .overwrite(toSingleLine)
    .min(1, 'Give the task a title.')
    .max(
      MAX_TITLE_LENGTH,
      `A title holds ${formatCount(MAX_TITLE_LENGTH, 'character')}. Put the rest in the notes.`,
    ),
  notes: z
    .string()
    .trim()
    .max(MAX_NOTES_LENGTH, `Notes hold ${formatCount(MAX_NOTES_LENGTH, 'character')}.`),
  step: z.string().overwrite(toSingleLine).min(1).max(MAX_TITLE_LENGTH, STEP_LENGTH_MESSAGE),
  label: z
    .string()
    .overwrite((text) => toSingleLine(text).replace(/^[#\s]+/, ''))
    .max(MAX_LABEL_LENGTH, `A label holds ${formatCount(MAX_LABEL_LENGTH, 'character')}.`),
});
