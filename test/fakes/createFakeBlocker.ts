const INSTALLED_APPS = [
  { packageName: 'example.videos', label: 'Videos', iconUri: 'data:image/png;base64,' },
  { packageName: 'example.chat', label: 'Chat', iconUri: 'data:image/png;base64,' },
  { packageName: 'example.cafe', label: 'Café', iconUri: 'data:image/png;base64,' },
];

/** Follows the contract of modules/app-blocker, whose own decisions are tested on the JVM. */
export function createFakeBlocker({ clock, isSupported = process.env.EXPO_OS !== 'ios' }) {
  let serviceStatus = 'running';
  let session = null;
  let attempts = null;

  function isBlocked(packageName) {
    const now = clock.getNow();
    return (
      serviceStatus === 'running' &&
      session !== null &&
      session.packageNames.includes(packageName) &&
      now < (session.proExpiresAt ?? Infinity) &&
      session.intervals.some(({ start, end }) => start <= now && now < end)
    );
  }

  return {
    isSupported,
    getServiceStatus: async () => serviceStatus,
    openAccessibilitySettings: jest.fn(async () => {}),
    listInstalledApps: jest.fn(async () => INSTALLED_APPS),
    async setSession(nextSession) {
      session = nextSession;
    },
    getAttempts: async () => attempts,
    async clearAttempts() {
      attempts = null;
    },

    getSession: () => session,
    setServiceStatus(status) {
      serviceStatus = status;
    },
    /** Opens another app. Returns the reminder that covers it, or null. */
    openApp(packageName) {
      if (!isBlocked(packageName)) return null;
      const previousCount = attempts?.sessionId === session.id ? attempts.count : 0;
      attempts = { sessionId: session.id, count: previousCount + 1 };
      return { title: session.title, focusUrl: session.focusUrl };
    },
  };
}
