/** Text that another app sends through the system share sheet. */
export interface IncomingShares {
  /** Returns the pending text once, or null when there is none. */
  takeSharedText(): string | null;
}
