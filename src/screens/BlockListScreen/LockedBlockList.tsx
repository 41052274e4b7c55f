import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, EmptyState, ListGroup, ListRow, ScreenFooter, ScreenScrollView } from '@/components/ui';
import { useLocalValue } from '@/hooks/store/useLocalValue';
import { blockRulesValue } from '@/repositories/blockList';

/** A list from before Pro expired stays readable. */
export function LockedBlockList(): ReactElement {
  const navigation = useNavigation();
  const [rules] = useLocalValue(blockRulesValue);
  return (
    <>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="shield-checkmark"
          title="Keep distractions closed"
          message="Choose the apps that pull you away. Open one during a focus session and Tidebox brings you gently back."
        />
        {rules.length > 0 && (
          <ListGroup title="Your saved list">
            {rules.map(({ packageName, label }) => (
              <ListRow key={packageName} title={label} />
            ))}
          </ListGroup>
        )}
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label="Unlock with Pro"
          icon="lock-closed"
          onPress={() => navigation.navigate('Paywall', { feature: 'blocking' })}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'center' } });
