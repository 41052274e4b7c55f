export function createFakeFiles() {
  return { shareJsonFile: jest.fn(async () => {}), pickTextFile: jest.fn(async () => null) };
}
