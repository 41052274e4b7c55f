import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, Icon, ListRow, Sheet, Typography, type IconName } from '@/components/ui';
import type { HeadingRole } from '@/domain/capture/headingRoles';
import type { CaptureHeading } from '@/domain/capture/parseCapture';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

const ROLE_OPTIONS: Record<HeadingRole, { title: string; subtitle: string; icon: IconName }> = {
  day: { title: 'Day', subtitle: 'The tasks under it go to that day', icon: 'calendar-outline' },
  label: { title: 'Label', subtitle: 'The tasks under it get this label', icon: 'pricetag-outline' },
  steps: { title: 'Task with steps', subtitle: 'The lines under it are its steps', icon: 'list-outline' },
  task: {
    title: 'Separate task',
    subtitle: 'Every line is a task of its own',
    icon: 'checkmark-circle-outline',
  },
};

interface PasteHeadingRowProps {
  heading: CaptureHeading;
  onChooseRole: (headingId: string, role: HeadingRole) => void;
}

export function PasteHeadingRow({ heading, onChooseRole }: PasteHeadingRowProps): ReactElement {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { title } = ROLE_OPTIONS[heading.role];

  function chooseRole(role: HeadingRole): void {
    setIsMenuOpen(false);
    onChooseRole(heading.id, role);
  }

  return (
    <View style={styles.row}>
      <Typography
        variant="calloutStrong"
        tone="secondary"
        role="heading"
        numberOfLines={2}
        style={styles.text}
      >
        {heading.text}
      </Typography>
      <View style={styles.role}>
        <Chip
          label={title}
          trailingIcon="chevron-down"
          accessibilityLabel={`${heading.text}: ${title}. Change`}
          onPress={() => setIsMenuOpen(true)}
        />
      </View>
      {isMenuOpen && (
        <Sheet
          title={heading.text}
          subtitle="What should this line become?"
          onClose={() => setIsMenuOpen(false)}
        >
          <View>
            {heading.roles.map((role) => (
              <ListRow
                key={role}
                {...ROLE_OPTIONS[role]}
                isSelected={role === heading.role}
                trailing={role === heading.role ? <Icon name="checkmark" tone="accent" /> : <View />}
                onPress={() => chooseRole(role)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    marginTop: spacing.xs,
  },
  text: { flex: 1 },
  role: { maxWidth: '60%' },
});
