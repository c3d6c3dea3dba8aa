import { DEFAULT_FIELD_SIZES, KARUTA_SETTINGS } from '../../domain/karuta/rules';
import { useSettingsSection } from '../../hooks/use-settings';
import { useLayout } from '../../ui/layout/use-layout';

/** Returns the remembered options that decide the rules of the next game. */
export function useGameOptions() {
  const [{ fieldSize, isCompetition, hasHints }] = useSettingsSection(KARUTA_SETTINGS);
  const defaultFieldSize = DEFAULT_FIELD_SIZES[useLayout().isWide ? 'wide' : 'compact'];
  return { fieldSize: fieldSize ?? defaultFieldSize, isCompetition, hasHints };
}
