import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, Typography } from '@/components/ui';
import { useSettings } from '@/hooks/store/useSettings';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import { updateSettings } from '@/repositories/settings';
import { spacing } from '@/theme';
import { ReminderSwitchRow } from '@/components/reminders/ReminderSwitchRow';

const LEAD_OPTIONS_MINUTES = [0, 5, 10, 30];

/** The timebox reminder's switch and lead time, for a ListGroup. */
export function TimeboxReminderRows(): ReactElement {
  const context = useWriteContext();
  const { timeboxReminderOn, timeboxReminderLeadMin } = useSettings();
  return (
    <ReminderSwitchRow
      icon="notifications"
      title="Remind me when a timebox starts"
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
    </ReminderSwitchRow>
  );
}

const styles = StyleSheet.create({
  lead: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
