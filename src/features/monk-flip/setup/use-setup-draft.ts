import { useState } from 'react';

import { normalizePlayerName } from '../../../domain/monk-flip/player-name';
import { MONK_FLIP_SETUP, type MonkFlipSetup } from '../../../domain/monk-flip/setup';
import { useSettingsSection } from '../../../hooks/use-settings';
import type { NameInputsRef } from './use-name-field-scroll';

export interface SetupPanelProps {
  setup: MonkFlipSetup;
  inputsRef: NameInputsRef;
  onChange: (changes: Partial<MonkFlipSetup>) => void;
}

/** Saves each change at once. The draft keeps names as typed, and the store keeps them normalized. */
export function useSetupDraft() {
  const [storedSetup, saveSetup] = useSettingsSection(MONK_FLIP_SETUP);
  const [names, setNames] = useState(storedSetup.names);

  function updateSetup(changes: Partial<MonkFlipSetup>) {
    if (!changes.names) return saveSetup(changes);
    setNames(changes.names);
    saveSetup({ ...changes, names: changes.names.map(normalizePlayerName) });
  }

  return [{ ...storedSetup, names }, updateSetup] as const;
}
