export function createFakeIncomingShares() {
  let sharedText = null;
  return {
    shareText(text) {
      sharedText = text;
    },
    takeSharedText() {
      const text = sharedText;
      sharedText = null;
      return text;
    },
  };
}
