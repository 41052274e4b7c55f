import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PressableArea, Typography } from '@/components/ui';
import { isStepAfter, PLAN_STEPS, type PlanStep } from '@/domain/planning/planSteps';
import { createUseStyles } from '@/hooks/layout/createUseStyles';
import { useIsNarrowForText } from '@/hooks/layout/useIsNarrowForText';
import { COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

const STEP_LABELS: Record<PlanStep, string> = {
  brainstorm: 'Brainstorm',
  prioritize: 'Prioritize',
  timebox: 'Timebox',
  done: 'Finish',
};

interface StepBarProps {
  currentStep: PlanStep;
  onSelect: (step: PlanStep) => void;
}

export function StepBar({ currentStep, onSelect }: StepBarProps): ReactElement {
  const styles = useStyles();
  const isNarrowForText = useIsNarrowForText();
  return (
    <View role="tablist" style={styles.bar}>
      {PLAN_STEPS.map((step, index) => {
        const isCurrent = step === currentStep;
        return (
          <PressableArea
            key={step}
            role="tab"
            aria-selected={isCurrent}
            accessibilityLabel={`Step ${index + 1}: ${STEP_LABELS[step]}`}
            onPress={() => onSelect(step)}
            style={[styles.step, isNarrowForText ? styles.labelWidthStep : styles.equalWidthStep]}
          >
            <View style={[styles.track, !isStepAfter(step, currentStep) && styles.filledTrack]} />
            <Typography
              variant={isCurrent ? 'microStrong' : 'micro'}
              tone={isCurrent ? 'primary' : 'secondary'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            >
              {STEP_LABELS[step]}
            </Typography>
          </PressableArea>
        );
      })}
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  bar: { flexDirection: 'row', gap: spacing.xs + 2, paddingHorizontal: spacing.gutter },
  step: { minHeight: MIN_TOUCH_SIZE, gap: spacing.xs + 2, paddingTop: spacing.xs },
  equalWidthStep: { flex: 1 },
  labelWidthStep: { flexGrow: 1, flexShrink: 1 },
  track: { height: 4, borderRadius: radii.pill, backgroundColor: colors.track },
  filledTrack: { backgroundColor: colors.accent.base },
}));
