import { z } from 'zod';

import { localDateSchema } from '@/contracts/records/primitives';
import { HEADING_ROLES } from '@/domain/capture/headingRoles';
import { useLocalValue } from '@/hooks/store/useLocalValue';
import type { LocalValue } from '@/storage/values/LocalValueStore';

const pasteChoicesSchema = z.object({
  headingRoles: z.record(z.string(), z.enum(HEADING_ROLES)).optional(),
  /** The list chosen under "Add to". Null is Later, and undefined is the list in view. */
  listDate: localDateSchema.nullable().optional(),
});

type PasteChoices = z.infer<typeof pasteChoicesSchema>;

/** Stored with the text, so that resending an interrupted paste produces the same tasks. */
const pasteChoicesValue: LocalValue<PasteChoices | null> = {
  key: 'capturePasteChoices',
  schema: pasteChoicesSchema.nullable(),
  defaultValue: null,
};

/** The user's choices in the paste preview. They are null until the first choice. */
export function usePasteChoices(): [PasteChoices | null, (choices: PasteChoices | null) => void] {
  return useLocalValue(pasteChoicesValue);
}
