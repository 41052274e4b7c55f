/** AsyncStorage in memory. A batch is applied key by key, as on iOS, so a failure can leave it half done. */
export function createFakeStorage(initialValues = {}) {
  const values = new Map(Object.entries(initialValues));
  let shouldReadFail = (_key) => false;
  let shouldWriteFail = (_key) => false;
  let onWrite = (_key) => {};

  const toPredicate = (condition) => (typeof condition === 'function' ? condition : () => condition);

  function readValue(key) {
    if (shouldReadFail(key)) throw new Error(`Cannot read "${key}"`);
    return values.get(key) ?? null;
  }

  function writeValue(key, value) {
    onWrite(key);
    if (shouldWriteFail(key)) throw new Error(`Cannot write "${key}": database or disk is full`);
    if (value === null) values.delete(key);
    else values.set(key, value);
  }

  return {
    values,
    getItem: async (key) => readValue(key),
    setItem: async (key, value) => writeValue(key, value),
    multiGet: async (keys) => keys.map((key) => [key, readValue(key)]),
    multiSet: async (entries) => entries.forEach(([key, value]) => writeValue(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => writeValue(key, null)),
    async getAllKeys() {
      readValue('');
      return [...values.keys()];
    },
    /** `condition` is a boolean, or a function of the key. */
    setReadsFailing(condition) {
      shouldReadFail = toPredicate(condition);
    },
    setWritesFailing(condition) {
      shouldWriteFail = toPredicate(condition);
    },
    /** `listener` receives each key before it is written or removed. */
    setWriteListener(listener) {
      onWrite = listener;
    },
  };
}
