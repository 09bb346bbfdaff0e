import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Database } from '@/db/database';
import { preferences as preferencesTable, SINGLE_ROW_ID } from '@/db/schema';

import type { Preferences } from './lib/preferences';

const ONBOARDING_FLAG_KEY = 'isOnboarded';

/** Returns null until onboarding is complete. */
export async function loadPreferences(database: Database): Promise<Preferences | null> {
  if ((await AsyncStorage.getItem(ONBOARDING_FLAG_KEY)) === null) return null;

  const row = await database.transact((transaction) =>
    transaction.select().from(preferencesTable).get(),
  );
  if (!row) return null;
  const { id: _id, ...preferences } = row;
  return preferences;
}

export async function savePreferences(database: Database, preferences: Preferences): Promise<void> {
  await database.transact((transaction) =>
    transaction
      .insert(preferencesTable)
      .values({ id: SINGLE_ROW_ID, ...preferences })
      .onConflictDoUpdate({ target: preferencesTable.id, set: preferences }),
  );
}

/** Writes the flag last, so that an interruption leaves onboarding simply not done. */
export async function saveOnboarding(database: Database, preferences: Preferences): Promise<void> {
  await savePreferences(database, preferences);
  await AsyncStorage.setItem(ONBOARDING_FLAG_KEY, 'true');
}
