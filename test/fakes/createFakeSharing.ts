/** A cancelled share also resolves. For a failure, use `shareView.mockRejectedValueOnce`. */
export function createFakeSharing() {
  return { shareView: jest.fn(async () => {}) };
}
