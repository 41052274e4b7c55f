import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

import { createRequiredContext } from '@/context/createRequiredContext';

export interface SheetEntry {
  id: string;
  /** The key of the route whose screen opened the sheet. */
  routeKey: string;
  content: ReactElement;
  onClose: () => void;
}

interface SheetState {
  /** The mounted sheets, oldest first. */
  sheets: readonly SheetEntry[];
  /** Replaces the entry with the same `id`, or else adds `sheet` on top. */
  setSheet: (sheet: SheetEntry) => void;
  removeSheet: (id: string) => void;
}

export type SheetStore = StoreApi<SheetState>;

export function createSheetStore(): SheetStore {
  return createStore<SheetState>((set, get) => ({
    sheets: [],
    setSheet(sheet) {
      const { sheets } = get();
      const isOpen = sheets.some(({ id }) => id === sheet.id);
      if (isOpen) return set({ sheets: sheets.map((entry) => (entry.id === sheet.id ? sheet : entry)) });
      // A field in the covered sheet would keep the focus.
      if (sheets.length > 0) Keyboard.dismiss();
      set({ sheets: [...sheets, sheet] });
    },
    removeSheet: (id) => set({ sheets: get().sheets.filter((sheet) => sheet.id !== id) }),
  }));
}

export const [SheetContext, useSheetStore] = createRequiredContext<SheetStore>('SheetContext');
