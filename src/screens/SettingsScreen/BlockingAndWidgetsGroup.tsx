import { useState, type ReactElement } from 'react';

import { ProLockChip } from '@/components/pro/ProLockChip';
import { ListGroup, ListRow } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { useProGate } from '@/hooks/pro/useProGate';
import { BlockListLinkRow } from '@/components/blocker/BlockListLinkRow';

import { WidgetsSheet } from './WidgetsSheet';

export function BlockingAndWidgetsGroup(): ReactElement {
  const { blocker } = useServices();
  const { isPro, runWithPro } = useProGate('widgets');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  // The sheet is a modal, which would cover the Paywall.
  function unlockWidgets(): void {
    setIsSheetOpen(false);
    runWithPro(() => setIsSheetOpen(true));
  }

  return (
    <>
      <ListGroup title={blocker.isSupported ? 'Blocking and widgets' : 'Widgets'}>
        {blocker.isSupported && <BlockListLinkRow />}
        <ListRow
          icon="grid"
          title="Home-screen widget"
          trailing={isPro ? undefined : <ProLockChip />}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListGroup>
      {isSheetOpen && <WidgetsSheet onUnlock={unlockWidgets} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
