import { z } from 'zod';

import { MAX_TITLE_LENGTH } from '@/contracts/limits';
import type { Timebox } from '@/contracts/records';
import type { AppearanceSource } from '@/domain/tasks/taskAppearance';

/** A title as the user types it on the timeline. */
export const timeboxTitleSchema = z
  .string()
  .trim()
  .min(1, 'Give it a name.')
  .max(MAX_TITLE_LENGTH, `A name holds up to ${MAX_TITLE_LENGTH} characters.`);

/** A timebox with the title, icon and colour that it shows, which are usually its task's. */
export type TitledTimebox = Timebox & AppearanceSource;
