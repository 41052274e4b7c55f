export interface Connectivity {
  /** Calls `listener` with the current state soon after subscribing, and then on each change. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
