import { createContext, useContext, type Provider } from 'react';

/** Returns a provider, and a hook that throws outside it. */
export function createRequiredContext<Value>(name: string): [Provider<Value | null>, () => Value] {
  const Context = createContext<Value | null>(null);
  function useRequiredContext(): Value {
    const value = useContext(Context);
    if (value === null) throw new Error(`${name}Provider is missing above this component`);
    return value;
  }
  return [Context.Provider, useRequiredContext];
}
