import { useCallback, useMemo } from 'react';

import { parseSettings, readSettingsJson, writeSettings } from '../db/settings';
import { GENERAL_SETTINGS, type SettingsSection } from '../domain/settings';
import { useDatabaseQuery } from './use-database-query';
import { useTransaction } from './use-transaction';

/** Returns the stored values of `section`, and a function that saves changes to them. */
export function useSettingsSection<Values>(section: SettingsSection<Values>) {
  const settingsJson = useDatabaseQuery(readSettingsJson);
  const runTransaction = useTransaction();

  const values = useMemo(() => parseSettings(settingsJson, section), [section, settingsJson]);
  const updateValues = useCallback(
    (changes: Partial<Values>) =>
      runTransaction((database) => writeSettings(database, section, changes)),
    [runTransaction, section],
  );
  return [values, updateValues] as const;
}

export function useSettings() {
  return useSettingsSection(GENERAL_SETTINGS);
}
