import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { memo, startTransition, useCallback, useOptimistic } from 'react';
import { useTranslation } from 'react-i18next';

import { SEASONS, type Season } from '../../../domain/poem';
import type { StudyStatus } from '../../../domain/study/progress';
import { Chip } from '../../../ui/controls/chip';

interface SeasonFilterProps {
  selectedSeason: Season | null;
  onSelect: (season: Season | null) => void;
}

interface SeasonChipProps {
  season: Season | null;
  isSelected: boolean;
  onSelect: (season: Season | null) => void;
}

const SeasonChip = memo(function SeasonChip({ season, isSelected, onSelect }: SeasonChipProps) {
  const { t } = useTranslation(['library', 'poem']);
  const label = season ? t(`poem:themes.${season}`) : t('allSeasons');
  return <Chip label={label} isSelected={isSelected} onPress={() => onSelect(season)} />;
});

/** The chips respond in the next frame, and the list follows in an interruptible render. */
export const SeasonFilter = memo(function SeasonFilter({
  selectedSeason,
  onSelect,
}: SeasonFilterProps) {
  const [optimisticSeason, setOptimisticSeason] = useOptimistic(selectedSeason);
  const selectSeason = useCallback(
    (season: Season | null) =>
      startTransition(() => {
        setOptimisticSeason(season);
        onSelect(season);
      }),
    [onSelect, setOptimisticSeason],
  );

  return [null, ...SEASONS].map((season) => (
    <SeasonChip
      key={season}
      season={season}
      isSelected={season === optimisticSeason}
      onSelect={selectSeason}
    />
  ));
});

interface StatusFilterProps {
  selectedStatus: StudyStatus | null;
  onPress: () => void;
}

export const StatusFilter = memo(function StatusFilter({
  selectedStatus,
  onPress,
}: StatusFilterProps) {
  const { t } = useTranslation(['library', 'poem']);
  return (
    <Chip
      role="button"
      label={selectedStatus ? t(`poem:statuses.${selectedStatus}`) : t('level')}
      trailingIcon={CaretDownIcon}
      isSelected={selectedStatus !== null}
      onPress={onPress}
    />
  );
});
