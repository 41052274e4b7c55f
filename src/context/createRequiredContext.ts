import { createContext, useContext, type Context } from 'react';

/** Returns a context and a hook that throws outside its provider. */
export function createRequiredContext<Value>(name: string): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);
  function useRequiredValue(): Value {
    const value = useContext(context);
    if (value === null) throw new Error(`${name} has no provider above this component`);
    return value;
  }
  return [context, useRequiredValue];
}
