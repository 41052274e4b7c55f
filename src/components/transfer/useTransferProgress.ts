import { useCallback, useEffect, useRef, useState } from 'react';

import type { ProgressOptions } from '@/account/transfer/DataTransfer';

export interface TransferProgress {
  label: string;
  percent: number;
}

interface TransferTracker {
  progress: TransferProgress;
  /** Shows `label` at 0%. The returned signal aborts when the caller unmounts. */
  startStage: (label: string) => Required<ProgressOptions>;
}

export function useTransferProgress(): TransferTracker {
  const [label, setLabel] = useState('');
  const [percent, setPercent] = useState(0);
  const controllerRef = useRef(new AbortController());
  useEffect(() => {
    const controller = new AbortController();
    controllerRef.current = controller;
    return () => controller.abort();
  }, []);

  const startStage = useCallback((stageLabel: string) => {
    setLabel(stageLabel);
    setPercent(0);
    // Whole percentages bound the renders, whatever the number of slices.
    const onProgress = (fraction: number): void => setPercent(Math.floor(fraction * 100));
    return { onProgress, signal: controllerRef.current.signal };
  }, []);

  return { progress: { label, percent }, startStage };
}
