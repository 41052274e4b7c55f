import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, PressableArea, Typography } from '@/components/ui';
import { useColors } from '@/context/ThemeContext';
import {
  formatPlanPrice,
  formatPrice,
  getMonthlyPrice,
  type SubscriptionPlan,
} from '@/domain/billing/subscriptionPlans';
import { createUseStyles } from '@/hooks/layout/createUseStyles';
import { radii, spacing } from '@/theme';

const PLAN_NAMES = { month: 'Monthly', year: 'Yearly' } as const;

interface PlanOptionProps {
  plan: SubscriptionPlan;
  savingPercent: number;
  isSelected: boolean;
  onSelect: () => void;
}

export function PlanOption({ plan, savingPercent, isSelected, onSelect }: PlanOptionProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const name = PLAN_NAMES[plan.period];
  const price = formatPrice(plan.price, plan.currencyCode);
  const monthlyPrice = formatPrice(getMonthlyPrice(plan), plan.currencyCode);
  const savingLabel = savingPercent > 0 ? `Save ${savingPercent}%` : undefined;
  return (
    <PressableArea
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={`${name}, ${formatPlanPrice(plan)}`}
      accessibilityHint={savingLabel}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      {savingLabel !== undefined && (
        <View style={styles.badge}>
          <Typography variant="microStrong" color={colors.accent.onBase} maxFontSizeMultiplier={1}>
            {savingLabel}
          </Typography>
        </View>
      )}
      <View style={styles.nameRow}>
        <Typography variant="calloutStrong">{name}</Typography>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={22}
          tone={isSelected ? 'accent' : 'secondary'}
        />
      </View>
      <Typography variant="title">{price}</Typography>
      <Typography variant="micro" tone="secondary">
        {plan.period === 'year' ? `a year, ${monthlyPrice} a month` : 'a month'}
      </Typography>
    </PressableArea>
  );
}

const useStyles = createUseStyles((colors) => ({
  option: {
    flexGrow: 1,
    padding: spacing.md,
    borderRadius: radii.lg,
    borderWidth: 2,
    borderColor: colors.surfaceBorder,
    backgroundColor: colors.surface,
  },
  selectedOption: { borderColor: colors.accent.base },
  nameRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm },
  badge: {
    position: 'absolute',
    top: -spacing.md,
    left: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.accent.base,
  },
}));
