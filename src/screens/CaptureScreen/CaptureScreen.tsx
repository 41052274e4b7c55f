import { useEffect, type ReactElement } from 'react';

import { CaptureList } from '@/components/capture/CaptureList';
import { DayListActions } from '@/components/capture/DayListActions';
import { SearchButton } from '@/components/tasks/SearchButton';
import { EmptyState, Screen, StackHeader } from '@/components/ui';
import { useWorkspace } from '@/context/AccountContext';
import { useToday } from '@/context/TimeContext';
import { useShowToast } from '@/context/ToastContext';
import { findTextLimitError } from '@/domain/capture/captureLimits';
import { describeLimitError } from '@/domain/capture/captureMessages';
import { formatRelativeDate } from '@/domain/dates/formatting';
import { useViewedDate } from '@/hooks/schedule/useViewedDate';
import type { RootScreenProps } from '@/navigation/routes';
import { appendCaptureText } from '@/repositories/captureText';

export function CaptureScreen({ navigation, route }: RootScreenProps<'Capture'>): ReactElement {
  const { localValues } = useWorkspace();
  const showToast = useShowToast();
  const today = useToday();
  const date = useViewedDate(today);
  const text = route.params?.text;

  // Text from a link or another app only fills the input.
  useEffect(() => {
    if (!text) return;
    // A link that repeats the parameter delivers an array.
    const incomingText = [text].flat().join('\n');
    const limitError = findTextLimitError(incomingText);
    if (limitError) showToast({ message: describeLimitError(limitError) });
    else appendCaptureText(localValues, incomingText);
    navigation.setParams({ text: undefined });
  }, [text, localValues, navigation, showToast]);

  return (
    <Screen>
      <StackHeader title={`Add to ${formatRelativeDate(date, today)}`} backButton="close">
        <SearchButton />
      </StackHeader>
      <CaptureList
        listDate={date}
        autoFocus
        summaryActions={<DayListActions date={date} />}
        emptyState={
          <EmptyState
            drawing="bottle"
            title="Catch the thought"
            message="Type it, press Return, and carry on."
          />
        }
      />
    </Screen>
  );
}
