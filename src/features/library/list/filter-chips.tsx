import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { memo } from 'react';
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

export const SeasonFilter = memo(function SeasonFilter({
  selectedSeason,
  onSelect,
}: SeasonFilterProps) {
  return [null, ...SEASONS].map((season) => (
    <SeasonChip
      key={season}
      season={season}
      isSelected={season === selectedSeason}
      onSelect={onSelect}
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
