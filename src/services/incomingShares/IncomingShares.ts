/** Text that another app sends through the system share sheet. */
export interface IncomingShares {
  /** Returns the waiting text once, or null when there is none. */
  takeSharedText(): string | null;
}
