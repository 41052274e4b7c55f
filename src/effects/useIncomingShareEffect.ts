export function useIncomingShareEffect(): void {}
