import type { Undo } from '@/storage/records/RecordStore';

/** `undos` are in the order of their writes, and run in reverse. */
export function combineUndos(undos: readonly Undo[]): Undo {
  return Object.assign(() => [...undos].reverse().forEach((undo) => undo()), {
    isAvailable: () => undos.some((undo) => undo.isAvailable?.() ?? true),
  });
}
