export function useNotificationsEffect(): void {}
export function useClearNotificationsEffect(): void {}
