import { useEffect, useRef, type ReactElement } from 'react';

import { ProLockChip } from '@/components/pro/ProLockChip';
import { ListGroup, ListRow, SwitchRow } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { useBlockerServiceStatus, useIsBlockingEnabled } from '@/hooks/device/useBlocking';
import { useLocalValue } from '@/hooks/store/useLocalValue';
import { useProGate } from '@/hooks/pro/useProGate';
import { blockingSwitchValue } from '@/repositories/blockList';
import { BlockingInactiveBanner } from '@/components/blocker/BlockingInactiveBanner';
import { BlockListLinkRow } from '@/components/blocker/BlockListLinkRow';

const SWITCH_ROW_PROPS = { icon: 'shield-checkmark', title: 'Block distracting apps' } as const;

/** The blocking section of Focus set-up. */
export function BlockingRows(): ReactElement | null {
  const { blocker } = useServices();
  const { isPro, runWithPro } = useProGate('blocking');
  const isBlockingEnabled = useIsBlockingEnabled();
  const serviceStatus = useBlockerServiceStatus();
  const [, setIsSwitchOn] = useLocalValue(blockingSwitchValue);

  // A guest's purchase replaces the workspace, so the deferred action needs the latest setter.
  const latestSetIsSwitchOn = useRef(setIsSwitchOn);
  useEffect(() => {
    latestSetIsSwitchOn.current = setIsSwitchOn;
  }, [setIsSwitchOn]);

  if (!blocker.isSupported) return null;
  return (
    <>
      <ListGroup>
        {isPro ? (
          <SwitchRow {...SWITCH_ROW_PROPS} isOn={isBlockingEnabled} onChange={setIsSwitchOn} />
        ) : (
          <ListRow
            {...SWITCH_ROW_PROPS}
            trailing={<ProLockChip />}
            onPress={() => runWithPro(() => latestSetIsSwitchOn.current(true))}
          />
        )}
        {isBlockingEnabled && <BlockListLinkRow />}
      </ListGroup>
      {isBlockingEnabled && serviceStatus && serviceStatus !== 'running' && (
        <BlockingInactiveBanner status={serviceStatus} />
      )}
    </>
  );
}
