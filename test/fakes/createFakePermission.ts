/** A permission that has not been asked for. By default the user allows it. */
export function createFakePermission() {
  let status = 'undetermined';
  let answer = 'granted';
  return {
    getPermissionStatus: async () => status,
    requestPermission: jest.fn(async () => {
      if (status === 'undetermined') status = answer;
      return status;
    }),
    /** Changes the permission as the system settings do. */
    setPermissionStatus(nextStatus) {
      status = nextStatus;
    },
    /** Sets the result of the system's dialog. */
    setPermissionAnswer(nextAnswer) {
      answer = nextAnswer;
    },
  };
}
