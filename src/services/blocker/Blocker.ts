export type Blocker = object;
