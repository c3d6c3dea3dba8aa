import { KARUTA_SETTINGS } from '../../domain/karuta/rules';
import { useSettingsSection } from '../../hooks/use-settings';
import { useLayout } from '../../ui/layout/use-layout';

/** Returns the remembered options that decide the rules of the next game. */
export function useGameOptions() {
  const [{ fieldSize, isCompetition, hasHints }] = useSettingsSection(KARUTA_SETTINGS);
  const defaultFieldSize = useLayout().isWide ? 8 : 4;
  return { fieldSize: fieldSize ?? defaultFieldSize, isCompetition, hasHints };
}
