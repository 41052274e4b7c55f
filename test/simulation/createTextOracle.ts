import assert from 'node:assert/strict';

const TEXT_PATTERN = /Text #\d+/g;

/** The simulation's texts anywhere in `value`. */
export const findTexts = (value): string[] => JSON.stringify(value ?? null).match(TEXT_PATTERN) ?? [];

/** What the screens can show: each record, its other versions, and Recently deleted. */
export function listReachableTexts(records) {
  const liveTexts = ['task', 'routine', 'dayPlan'].flatMap((type) =>
    records
      .listAll(type)
      .flatMap((entity) => findTexts([entity, records.listOtherVersions(type, entity.id)])),
  );
  return [...liveTexts, ...findTexts(records.listRestorableRecords())];
}

/**
 * The user's view, which reads no timestamp: a saved text stays reachable until someone who has seen it replaces
 * or removes it. Every text is unique.
 */
export function createTextOracle() {
  const entriesByText = new Map();
  const releasedTexts = new Set();
  const deletedKeys = new Set();
  let textCount = 0;

  const releaseTexts = (texts) => texts.forEach((text) => releasedTexts.add(text));

  return {
    createText: () => `Text #${(textCount += 1)}`,

    /** Returns the entries of the new texts. `isSaved` is set once the app has reported one as stored. */
    addTexts(texts, details) {
      const entries = texts
        .filter((text) => !entriesByText.has(text))
        .map((text) => ({ text, isSaved: false, ...details }));
      entries.forEach((entry) => entriesByText.set(entry.text, entry));
      return entries;
    },

    releaseTexts,
    addDeletedKey: (key) => deletedKeys.add(key),

    /** Delete data removes what its own device has not synced. */
    releaseDeviceTexts(device, uid) {
      const entries = [...entriesByText.values()].filter(
        (entry) => entry.device === device && entry.uid === uid,
      );
      releaseTexts(entries.map(({ text }) => text));
    },

    /** Delete data also empties Recently deleted on every device, without asking. */
    assertTextsReachable(reachableTexts, hasDeletedData) {
      for (const { text, key, device, uid, isSaved } of entriesByText.values()) {
        if (!isSaved || releasedTexts.has(text) || (deletedKeys.has(key) && hasDeletedData(uid))) continue;
        assert(reachableTexts.has(text), `Lost text: "${text}", which ${device.name} saved in ${key}`);
      }
    },
  };
}
