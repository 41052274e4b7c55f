import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, Divider, SwitchRow, Typography } from '@/components/ui';
import { NUDGE_DELAY_MINUTES } from '@/domain/reminders/timeboxNotifications';
import { useSettings } from '@/hooks/store/useSettings';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import { updateSettings } from '@/repositories/settings';
import { spacing } from '@/theme';
import { ReminderSwitchRow } from '@/components/reminders/ReminderSwitchRow';

const LEAD_OPTIONS_MINUTES = [0, 5, 10, 30];

/** The timebox reminder's switch, lead time and nudge, for a ListGroup. */
export function TimeboxReminderRows(): ReactElement {
  const context = useWriteContext();
  const { timeboxReminderOn, timeboxReminderLeadMin, timeboxNudgeOn } = useSettings();
  return (
    <ReminderSwitchRow
      icon="notifications"
      title="Remind me when a timebox starts"
      isBannerHidden
      isOn={timeboxReminderOn}
      onChange={(isOn) => updateSettings(context, { timeboxReminderOn: isOn })}
    >
      <View style={styles.lead}>
        <Typography variant="caption" tone="secondary">
          How long before
        </Typography>
        <View style={styles.options}>
          {LEAD_OPTIONS_MINUTES.map((leadMinutes) => (
            <Chip
              key={leadMinutes}
              label={leadMinutes === 0 ? 'At start' : `${leadMinutes} min`}
              accessibilityLabel={leadMinutes === 0 ? 'At the start' : `${leadMinutes} minutes before`}
              isSelected={leadMinutes === timeboxReminderLeadMin}
              onPress={() => updateSettings(context, { timeboxReminderLeadMin: leadMinutes })}
            />
          ))}
        </View>
      </View>
      <Divider />
      <SwitchRow
        icon="hand-left"
        title="Nudge me if I haven’t started"
        subtitle={`Once, ${NUDGE_DELAY_MINUTES} minutes in`}
        isOn={timeboxNudgeOn}
        onChange={(isOn) => updateSettings(context, { timeboxNudgeOn: isOn })}
      />
    </ReminderSwitchRow>
  );
}

const styles = StyleSheet.create({
  lead: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
