import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyRecordsState } from '@/components/sync/EmptyRecordsState';
import { Button, Card, Chip, type IconName } from '@/components/ui';
import { spacing } from '@/theme';

const SUGGESTIONS: { name: string; icon: IconName }[] = [
  { name: 'Drink water', icon: 'water-outline' },
  { name: 'Read 10 pages', icon: 'book-outline' },
  { name: 'Stretch', icon: 'body-outline' },
  { name: 'No phone in bed', icon: 'moon-outline' },
];

/** `onAdd` receives the name of the chosen suggestion, or an empty name. */
export function NoHabitsCard({ onAdd }: { onAdd: (name: string) => void }): ReactElement {
  return (
    <Card style={styles.card}>
      <EmptyRecordsState
        drawing="sprout"
        title="Start with one small habit"
        message="Tick it daily and see your month fill in."
      >
        <Button label="Add a habit" icon="add" onPress={() => onAdd('')} />
        <View style={styles.suggestions}>
          {SUGGESTIONS.map(({ name, icon }) => (
            <Chip key={name} label={name} icon={icon} onPress={() => onAdd(name)} />
          ))}
        </View>
      </EmptyRecordsState>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0 },
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.sm },
});
