import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { getRoutineIcon } from '@/components/routines/getRoutineIcon';
import { ListGroup, ListRow } from '@/components/ui';
import { formatStepTotals } from '@/domain/routines/routineLabels';
import type { StarterRoutine } from '@/domain/routines/starterRoutines';

export function StarterGroup({ starters }: { starters: readonly StarterRoutine[] }): ReactElement {
  const navigation = useNavigation();
  return (
    <ListGroup title="Start from one of these">
      {starters.map((starter) => (
        <ListRow
          key={starter.id}
          icon={getRoutineIcon(starter.startTime)}
          tone="routine"
          title={starter.name}
          subtitle={formatStepTotals(starter.steps)}
          onPress={() => navigation.navigate('RoutineEditor', { starterId: starter.id })}
        />
      ))}
    </ListGroup>
  );
}
