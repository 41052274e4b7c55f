export function useBlockerEffect(): void {}
export function useClearBlockerEffect(): void {}
