import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Screen, SkeletonRows, TabHeader } from '@/components/ui';
import { useToday } from '@/context/TimeContext';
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

const STEPS = {
  brainstorm: { subtitle: 'Get it all out', Step: BrainstormStep },
  prioritize: { subtitle: 'Pick what matters', Step: PrioritizeStep },
  timebox: { subtitle: 'Give it a time', Step: TimeboxStep },
  done: { subtitle: 'Ready to go', Step: FinishStep },
};

export function PlanScreen({ navigation, route }: TabScreenProps<'Plan'>): ReactElement {
  const context = useWriteContext();
  const today = useToday();
  const previousTodayRef = useRef(today);
  const date = useViewedDate();
  const stepReached = useDayRecords([date], (records) => getStepReached(records, date));
  const step = route.params?.step ?? stepReached ?? 'brainstorm';
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const { subtitle, Step } = STEPS[step];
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

  // After midnight the route's step is stale, so the new day's `stepReached` applies.
  useEffect(() => {
    if (today !== previousTodayRef.current && date <= today) navigation.setParams({ step: undefined });
    previousTodayRef.current = today;
  }, [navigation, date, today]);

  useHardwareBack(previousStep && (() => navigation.setParams({ step: previousStep })));

  return (
    <Screen>
      <View style={isKeyboardVisible && step === 'brainstorm' && styles.collapsed}>
        <TabHeader title="Plan" subtitle={subtitle}>
          <PlanDateButton
            date={date}
            onChange={(nextDate) => navigation.setParams({ date: nextDate, step: undefined })}
          />
        </TabHeader>
        <StepBar currentStep={step} onSelect={openStep} />
      </View>
      {stepReached !== null ? (
        <Step key={date} date={date} onNext={completeStep} />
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
