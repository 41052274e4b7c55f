import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyRecordsState } from '@/components/sync/EmptyRecordsState';
import { Button, Card, Chip } from '@/components/ui';
import { getTaskAppearance } from '@/domain/tasks/taskAppearance';
import { spacing } from '@/theme';

const SUGGESTED_NAMES = ['Drink water', 'Read 10 pages', 'Stretch', 'No phone in bed'];

/** `onAdd` receives the name of the chosen suggestion, or an empty name. */
export function NoHabitsCard({ onAdd }: { onAdd: (name: string) => void }): ReactElement {
  return (
    <Card style={styles.card}>
      <EmptyRecordsState
        drawing="sprout"
        title="Start with one small habit"
        message="Tick it daily and watch your month fill up."
      >
        <Button label="Add a habit" icon="add" onPress={() => onAdd('')} />
        <View style={styles.suggestions}>
          {SUGGESTED_NAMES.map((name) => (
            <Chip
              key={name}
              isDashed
              label={name}
              icon={getTaskAppearance({ title: name }).icon}
              onPress={() => onAdd(name)}
            />
          ))}
        </View>
      </EmptyRecordsState>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: spacing.xs },
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.sm },
});
