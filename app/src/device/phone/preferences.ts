import { open } from '@op-engineering/op-sqlite';
import type { Preferences } from '../preferences';

/** Stored beside the users' databases, because their keys are derived from the device id in it. */
export function createPhonePreferences(): Preferences {
  const db = open({ name: 'preferences.sqlite' });
  db.executeSync('create table if not exists preferences (name text primary key, value text)');
  return {
    getValue(key) {
      const { rows } = db.executeSync('select value from preferences where name = ?', [key]);
      return rows[0]?.value as string | undefined;
    },
    setValue(key, value) {
      db.executeSync('insert or replace into preferences values (?, ?)', [key, value]);
    },
  };
}
