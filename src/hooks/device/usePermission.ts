import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useServices } from '@/context/ServicesContext';
import type { PermissionStatus } from '@/services/permissions/Permission';

export interface PermissionState {
  /** Undefined until the system has answered. */
  status: PermissionStatus | undefined;
  /** True when `status` is undefined because its read and the retries failed. */
  isLoadingError: boolean;
  /** Shows the system's dialog if it can still be shown, and resolves to true when the permission is granted. */
  requestPermission: () => Promise<boolean>;
}

type ServiceName = 'notifier' | 'calendar';

function useStatusQuery(serviceName: ServiceName): UseQueryResult<PermissionStatus> {
  const service = useServices()[serviceName];
  return useQuery({
    queryKey: ['permission', serviceName],
    queryFn: () => service.getPermissionStatus(),
    networkMode: 'always',
    refetchOnMount: false,
  });
}

/** Reads the statuses while the records load, so that Today's first render has them. */
export function usePreloadPermissions(): void {
  useStatusQuery('notifier');
  useStatusQuery('calendar');
}

/** The status is read again on each resume, because the user can change it in the system settings. */
export function usePermission(serviceName: ServiceName): PermissionState {
  const { reportError } = useServices();
  const service = useServices()[serviceName];
  const queryClient = useQueryClient();
  const { data: status, isLoadingError } = useStatusQuery(serviceName);
  const requestPermission = useCallback(async () => {
    try {
      const nextStatus = await service.requestPermission();
      queryClient.setQueryData(['permission', serviceName], nextStatus);
      return nextStatus === 'granted';
    } catch (error) {
      reportError(error, 'requestPermission');
      return false;
    }
  }, [service, serviceName, queryClient, reportError]);
  return { status, isLoadingError, requestPermission };
}
