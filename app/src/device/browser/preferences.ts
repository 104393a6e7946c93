import type { Preferences } from '../preferences';

export function createBrowserPreferences(namespace: string): Preferences {
  return {
    getValue: (key) => localStorage.getItem(`${namespace}.${key}`) ?? undefined,
    setValue: (key, value) => localStorage.setItem(`${namespace}.${key}`, value),
  };
}
