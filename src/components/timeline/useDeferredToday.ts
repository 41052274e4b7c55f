import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useStore } from 'zustand';

import { useSheetStore } from '@/components/ui/sheetStore';
import { useToday } from '@/context/TimeContext';
import type { LocalDate } from '@/contracts/records';

/** `useToday` for a screen that is rebuilt for each date. It changes once the screen's sheets have closed. */
export function useDeferredToday(): LocalDate {
  const today = useToday();
  const routeKey = useRoute().key;
  const [deferredToday, setDeferredToday] = useState(today);
  const canAdvance = useStore(
    useSheetStore(),
    ({ sheets }) => today !== deferredToday && sheets.every((sheet) => sheet.routeKey !== routeKey),
  );
  if (canAdvance) setDeferredToday(today);
  return deferredToday;
}
