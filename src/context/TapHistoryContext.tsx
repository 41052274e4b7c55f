import { useState, type ReactElement, type ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand';

import { createRequiredContext } from './createRequiredContext';

export interface Tap {
  controlId: string;
  /** False if the control takes no second tap, because the first changes its action. */
  isRepeatable: boolean;
  pageX: number;
  pageY: number;
  timestamp: number;
}

interface TapHistory {
  lastTap: Tap | null;
}

const [TapHistoryContext, useTapHistory] = createRequiredContext<StoreApi<TapHistory>>('TapHistoryContext');
export { useTapHistory };

/** Shares the last tap between controls, because the two taps of a double tap can land on different ones. */
export function TapHistoryProvider({ children }: { children: ReactNode }): ReactElement {
  const [store] = useState(() => createStore<TapHistory>(() => ({ lastTap: null })));
  return <TapHistoryContext value={store}>{children}</TapHistoryContext>;
}
