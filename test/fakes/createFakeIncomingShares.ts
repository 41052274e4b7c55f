export function createFakeIncomingShares() {
  return {};
}
