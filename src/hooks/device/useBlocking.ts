import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { useShowToast } from '@/context/ToastContext';
import { blockingSwitchValue, blockRulesValue } from '@/repositories/blockList';
import { useIsPro } from '@/hooks/pro/useEntitlement';
import { useLocalValue } from '@/hooks/store/useLocalValue';
import type { BlockerServiceStatus } from '@/services/blocker/Blocker';

const STOPPED_SERVICE_POLL_INTERVAL_MS = 1000;

/** For operating system state, which is available offline and changes while the app is in the background. */
export const DEVICE_QUERY_OPTIONS = {
  networkMode: 'always',
  refetchOnWindowFocus: 'always',
  retry: false,
} as const;

/** The `blockEnabled` of a session that starts now. */
export function useIsBlockingEnabled(): boolean {
  const { blocker } = useServices();
  const isPro = useIsPro();
  const [isSwitchOn] = useLocalValue(blockingSwitchValue);
  const [rules] = useLocalValue(blockRulesValue);
  return blocker.isSupported && isPro && (isSwitchOn ?? rules.length > 0);
}

/** Undefined until the system has answered. */
export function useBlockerServiceStatus(): BlockerServiceStatus | undefined {
  const { blocker } = useServices();
  const { data, isError } = useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: ['blocker', 'serviceStatus'],
    queryFn: () => blocker.getServiceStatus(),
    // The system connects the service shortly after it is switched on or the process starts.
    refetchInterval: ({ state }) => (state.data === 'stopped' ? STOPPED_SERVICE_POLL_INTERVAL_MS : false),
  });
  return isError ? 'disabled' : data;
}

export function useOpenAccessibilitySettings(): () => void {
  const { blocker, reportError } = useServices();
  const showToast = useShowToast();
  return () => {
    blocker.openAccessibilitySettings().catch((error: unknown) => {
      reportError(error, 'openAccessibilitySettings');
      showToast({ message: 'Open your phone’s Settings, then Accessibility.' });
    });
  };
}
