import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { REFLECTION_PROMPTS } from '@/components/reflections/reflectionPrompts';
import { Card, Chip, IconBadge, PressableArea, Typography } from '@/components/ui';
import { useToday } from '@/context/TimeContext';
import type { DayPlan } from '@/contracts/records';
import { formatDate } from '@/domain/dates/formatting';
import { formatProgress } from '@/domain/tasks/progress';
import { useDayRecords, useRecords } from '@/hooks/store/useRecords';
import { getDayCounts } from '@/repositories/taskCounts';
import { spacing } from '@/theme';

export function ReflectionCard({ plan, onPress }: { plan: DayPlan; onPress: () => void }): ReactElement {
  const isThisYear = plan.date.slice(0, 4) === useToday().slice(0, 4);
  const title = formatDate(plan.date, isThisYear ? 'EEEE, d MMM' : 'EEE, d MMM yyyy');
  const progressText = useDayRecords([plan.date], (records) =>
    formatProgress(getDayCounts(records, plan.date)),
  );
  const hasOtherVersion = useRecords((records) => records.listOtherVersions('dayPlan', plan.id).length > 0);
  const answers = REFLECTION_PROMPTS.filter(({ name }) => plan[name]);
  return (
    <PressableArea
      accessibilityLabel={`Reflection for ${title}`}
      accessibilityHint={plan.retroWell ?? undefined}
      onPress={onPress}
      style={styles.target}
    >
      <Card style={styles.card}>
        <View style={styles.header}>
          <Typography variant="bodyStrong" style={styles.title}>
            {title}
          </Typography>
          {progressText !== null && <Chip label={progressText} />}
        </View>
        {answers.map(({ name, icon, tone }) => (
          <View key={name} style={styles.answer}>
            <IconBadge name={icon} tone={tone} size={26} />
            <Typography variant="callout" tone="secondary" numberOfLines={3} style={styles.text}>
              {plan[name]}
            </Typography>
          </View>
        ))}
        {hasOtherVersion && (
          <View style={styles.answer}>
            <Chip label="Other version" icon="git-compare-outline" tone="event" />
          </View>
        )}
        {answers.length === 0 && (
          <Typography variant="callout" tone="secondary">
            Closed without notes. Tap to add some.
          </Typography>
        )}
      </Card>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  target: { marginBottom: spacing.md },
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  title: { flexGrow: 1 },
  answer: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1, paddingTop: 2 },
});
