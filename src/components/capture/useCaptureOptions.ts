import { useMemo } from 'react';
import { z } from 'zod';

import { useWorkspace } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { useNow, useTimeZone, useToday } from '@/context/TimeContext';
import type { LocalDate } from '@/contracts/records';
import { offsetLineId } from '@/domain/capture/inputEdits';
import { parseCapture, type Capture } from '@/domain/capture/parseCapture';
import { getPhraseId } from '@/domain/capture/PartCollector';
import type { CaptureOptions } from '@/domain/capture/shorthand';
import { getLocalTime } from '@/domain/dates/wallClock';
import { useLocalValue } from '@/hooks/store/useLocalValue';
import { useSettings } from '@/hooks/store/useSettings';
import type { LocalValue } from '@/storage/values/LocalValueStore';

const literalIdsValue: LocalValue<string[]> = {
  key: 'captureLiteralIds',
  schema: z.array(z.string()),
  defaultValue: [],
};
const acceptedIdsValue: LocalValue<string[]> = { ...literalIdsValue, key: 'captureAcceptedIds' };

interface CaptureOptionsState {
  options: CaptureOptions;
  /** Applies the suggestion `id` of `capture`, or keeps its part `id` as text. */
  togglePart: (id: string, capture: Capture) => void;
  /** Forgets the choices whose phrase is not in `text`. */
  pruneChoices: (text: string) => void;
  /** Adds the choices of this render again, for their text that now has `lineCount` lines above it. */
  restoreChoices: (lineCount: number) => void;
}

/** The parser's options: the phone's time and locale, and the chips that the user tapped. */
export function useCaptureOptions(
  listDate: LocalDate | null,
  headingRoles: CaptureOptions['headingRoles'],
): CaptureOptionsState {
  const { clock } = useServices();
  const { localValues } = useWorkspace();
  const today = useToday();
  const timeOfDay = getLocalTime(useNow(), useTimeZone());
  const { workingHours } = useSettings();
  const [literalIds, setLiteralIds] = useLocalValue(literalIdsValue);
  const [acceptedIds, setAcceptedIds] = useLocalValue(acceptedIdsValue);
  const options = useMemo(
    () => ({
      today,
      timeOfDay,
      workingHours,
      dateOrder: clock.getDateOrder(),
      listDate,
      literalIds,
      acceptedIds,
      headingRoles,
    }),
    [today, timeOfDay, workingHours, clock, listDate, literalIds, acceptedIds, headingRoles],
  );

  function togglePart(id: string, { draftParts }: Capture): void {
    if (draftParts.flat().some((part) => part.id === id && part.isSuggestion))
      setAcceptedIds([...acceptedIds, id]);
    else if (acceptedIds.includes(id)) setAcceptedIds(acceptedIds.filter((acceptedId) => acceptedId !== id));
    else setLiteralIds([...literalIds, id]);
  }

  function pruneChoices(text: string): void {
    if (literalIds.length + acceptedIds.length === 0) return;
    const { draftParts } = parseCapture(text, {
      ...options,
      literalIds: [],
      acceptedIds: [],
    });
    const currentIds = new Set(draftParts.flat().map(({ id }) => id));
    const isCurrent = (id: string): boolean => currentIds.has(getPhraseId(id));
    if (!literalIds.every(isCurrent)) setLiteralIds(literalIds.filter(isCurrent));
    if (!acceptedIds.every(isCurrent)) setAcceptedIds(acceptedIds.filter(isCurrent));
  }

  function restoreChoices(lineCount: number): void {
    for (const [value, ids] of [
      [literalIdsValue, literalIds],
      [acceptedIdsValue, acceptedIds],
    ] as const) {
      localValues.setValue(value, [
        ...localValues.getValue(value),
        ...ids.map((id) => offsetLineId(id, lineCount)),
      ]);
    }
  }

  return { options, togglePart, pruneChoices, restoreChoices };
}
