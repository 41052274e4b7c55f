import { replaceEqualDeep } from '@tanstack/react-query';
import { useRef } from 'react';

/** Wraps `select`, so that each unchanged part of a nested result keeps its reference. */
export function useDeepSelector<Reader, Result>(
  select: (records: Reader) => Result,
): (records: Reader) => Result {
  const previousResultRef = useRef<Result>(undefined);
  return (records) => {
    const result = replaceEqualDeep(previousResultRef.current, select(records));
    previousResultRef.current = result;
    return result;
  };
}
