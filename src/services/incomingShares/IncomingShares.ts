export type IncomingShares = object;
