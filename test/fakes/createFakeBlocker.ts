export function createFakeBlocker() {
  return {};
}
