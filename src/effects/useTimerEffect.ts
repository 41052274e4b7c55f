export function useTimerEffect(): void {}
