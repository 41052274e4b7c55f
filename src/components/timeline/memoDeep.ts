import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, type FunctionComponent, type NamedExoticComponent } from 'react';

/**
 * Like `memo`, but compares plain objects and arrays by value. Functions still compare by reference.
 * React Compiler does not know this wrapper, so it compiles an inline `component` only with the 'use memo' directive.
 */
export function memoDeep<Props extends object>(
  component: FunctionComponent<Props>,
): NamedExoticComponent<Props> {
  return memo(component, (previous, next) => replaceEqualDeep(previous, next) === previous);
}
