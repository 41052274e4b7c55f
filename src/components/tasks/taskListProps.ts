/** The FlashList props that the lists of task rows share. */
export const TASK_LIST_PROPS = {
  // FlashList mounts twice this distance beyond the viewport, which is about five rows.
  drawDistance: 150,
  // A screenful. By default FlashList mounts two rows at a time, with a layout pass after each pair.
  overrideProps: { initialDrawBatchSize: 12 },
  maintainVisibleContentPosition: { disabled: true },
} as const;
