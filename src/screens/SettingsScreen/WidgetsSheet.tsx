import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { Banner, Button, Sheet, Typography } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { useNow } from '@/context/TimeContext';
import type { Entitlement } from '@/contracts/entitlement';
import { getCurrentEntry } from '@/domain/widgets/widgetSnapshot';
import { useIsPro } from '@/hooks/pro/useEntitlement';
import { useWidgetSnapshot } from '@/hooks/device/useWidgetSnapshot';

import { WidgetPreview } from './WidgetPreview';

/** Lets a free user preview the widget with their own day. */
const PREVIEW_ENTITLEMENT: Entitlement = { pro: true, productId: 'preview', expiresAt: null };

const INSTRUCTIONS =
  Platform.OS === 'ios'
    ? 'To add it, touch and hold your Home Screen, tap Edit, then Add Widget, and choose Tidebox.'
    : 'To add it, touch and hold your home screen, tap Widgets and choose Tidebox.';

interface WidgetsSheetProps {
  onUnlock: () => void;
  onClose: () => void;
}

export function WidgetsSheet({ onUnlock, onClose }: WidgetsSheetProps): ReactElement {
  const { widgets, reportError } = useServices();
  const isPro = useIsPro();
  const { content } = getCurrentEntry(useWidgetSnapshot(PREVIEW_ENTITLEMENT), useNow());
  const [canRequestPin, setCanRequestPin] = useState(Platform.OS !== 'ios');

  async function requestPin(): Promise<void> {
    const isPromptShown = await widgets.requestPinWidget().catch((error: unknown) => {
      reportError(error, 'requestPinWidget');
      return false;
    });
    if (isPromptShown) onClose();
    else setCanRequestPin(false);
  }

  function renderAction(): ReactElement {
    if (!isPro) return <Button label="Unlock with Pro" icon="lock-closed" onPress={onUnlock} />;
    if (canRequestPin) {
      return <Button label="Add to home screen" icon="add" onPress={() => void requestPin()} />;
    }
    return <Button label="Done" onPress={onClose} />;
  }

  return (
    <Sheet title="Home-screen widget" onClose={onClose} footer={renderAction()}>
      {content.kind === 'day' && <WidgetPreview content={content} />}
      <Typography tone="secondary">
        See what’s on now and which habits are left at a glance, and catch a thought with one tap.
      </Typography>
      {isPro && !canRequestPin && <Banner icon="hand-left" tone="accent" message={INSTRUCTIONS} />}
    </Sheet>
  );
}
