export function useInsightsEffect(): void {}
