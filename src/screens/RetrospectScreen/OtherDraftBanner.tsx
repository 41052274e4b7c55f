import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import type { LocalDate } from '@/contracts/records';
import { formatLongDate } from '@/domain/dates/formatting';
import { useLocalValue } from '@/hooks/store/useLocalValue';
import { listDraftDates, reflectionDraftsValue } from '@/repositories/reflections';

/** Links to the latest draft of another date, which no list shows while its day is not closed. */
export function OtherDraftBanner({ date }: { date: LocalDate }): ReactElement | null {
  const navigation = useNavigation();
  const [drafts] = useLocalValue(reflectionDraftsValue);
  const otherDate = listDraftDates(drafts)
    .filter((draftDate) => draftDate !== date)
    .at(-1);
  if (otherDate === undefined) return null;
  return (
    <Banner
      icon="create-outline"
      tone="routine"
      message={`You have a draft for ${formatLongDate(otherDate)}`}
      action={{ label: 'Open', onPress: () => navigation.navigate('Retrospect', { date: otherDate }) }}
    />
  );
}
