import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { SearchButton } from '@/components/tasks/SearchButton';
import { useDeferredToday } from '@/components/timeline/useDeferredToday';
import { Screen, SkeletonRows, TabHeader } from '@/components/ui';
import type { LocalDate } from '@/contracts/records';
import { PLAN_STEPS, type PlanStep } from '@/domain/planning/planSteps';
import { useHardwareBack } from '@/hooks/device/useHardwareBack';
import { useDayRecords } from '@/hooks/store/useRecords';
import { useViewedDate } from '@/hooks/schedule/useViewedDate';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import type { TabScreenProps } from '@/navigation/routes';
import { getStepReached, recordStepReached } from '@/repositories/dayPlans';
import { spacing } from '@/theme';

import { BrainstormStep } from './brainstorm/BrainstormStep';
import { FinishStep } from './finish/FinishStep';
import { PlanDateButton } from './PlanDateButton';
import { PrioritizeStep } from './prioritize/PrioritizeStep';
import { StepBar } from './StepBar';
import { TimeboxStep } from './timebox/TimeboxStep';
import { useDefaultPlanDate } from './useDefaultPlanDate';

interface StepContentProps {
  step: PlanStep;
  date: LocalDate;
  onNext: () => void;
}

/** A switch and not a lookup table, which would load the modules of all four steps with the screen. */
function StepContent({ step, date, onNext }: StepContentProps): ReactElement {
  switch (step) {
    case 'brainstorm':
      // Not keyed by date, so that its input keeps the focus at midnight.
      return <BrainstormStep date={date} onNext={onNext} />;
    case 'prioritize':
      return <PrioritizeStep key={date} date={date} onNext={onNext} />;
    case 'timebox':
      return <TimeboxStep key={date} date={date} onNext={onNext} />;
    case 'done':
      return <FinishStep key={date} date={date} onNext={onNext} />;
  }
}

export function PlanScreen({ navigation, route }: TabScreenProps<'Plan'>): ReactElement {
  const context = useWriteContext();
  const today = useDeferredToday();
  const isFocused = useIsFocused();
  const defaultDate = useDefaultPlanDate(today, isFocused);
  const previousDefaultDateRef = useRef(defaultDate);
  const date = useViewedDate(today, defaultDate);
  const stepReached = useDayRecords([date], (records) => getStepReached(records, date));
  const step = route.params?.step ?? stepReached ?? 'brainstorm';
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const isTyping = isFocused && isKeyboardVisible && step === 'brainstorm';
  const previousStep = PLAN_STEPS[PLAN_STEPS.indexOf(step) - 1];
  const nextStep = PLAN_STEPS[PLAN_STEPS.indexOf(step) + 1];

  function openStep(targetStep: PlanStep): void {
    // Viewing the steps of an empty day must not mark it as planned.
    if (context.records.listByDate('task', date).length > 0) recordStepReached(context, date, targetStep);
    navigation.setParams({ step: targetStep });
  }

  function completeStep(): void {
    if (nextStep) return openStep(nextStep);
    recordStepReached(context, date, 'done');
    navigation.setParams({ date: undefined, step: undefined });
    navigation.navigate('Today');
  }

  // On a new day the route's step is stale, so that day's `stepReached` applies, unless the user is typing.
  useEffect(() => {
    const isNewDay = defaultDate !== previousDefaultDateRef.current && date <= defaultDate;
    previousDefaultDateRef.current = defaultDate;
    if (isTyping) navigation.setParams({ step: 'brainstorm' });
    else if (isNewDay) navigation.setParams({ step: undefined });
  }, [navigation, date, defaultDate, isTyping]);

  useHardwareBack(previousStep && (() => navigation.setParams({ step: previousStep })));

  return (
    <Screen>
      <View style={isKeyboardVisible && step === 'brainstorm' && styles.collapsed}>
        <TabHeader title="Plan" isInline>
          <PlanDateButton
            date={date}
            onChange={(nextDate) => navigation.setParams({ date: nextDate, step: undefined })}
          />
          <SearchButton />
        </TabHeader>
        <StepBar currentStep={step} onSelect={openStep} />
      </View>
      {stepReached !== null ? (
        <StepContent step={step} date={date} onNext={completeStep} />
      ) : (
        <View style={styles.skeleton}>
          <SkeletonRows rowCount={5} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  collapsed: { display: 'none' },
  skeleton: { paddingHorizontal: spacing.gutter },
});
