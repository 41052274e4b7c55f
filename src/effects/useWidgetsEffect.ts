export function useWidgetsEffect(): void {}
export function useClearWidgetsEffect(): void {}
