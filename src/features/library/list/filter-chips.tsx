import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { SEASONS, type Season } from '../../../domain/poem';
import type { StudyStatus } from '../../../domain/study/progress';
import { Chip } from '../../../ui/controls/chip';
import { StatusFilterSheet } from './status-filter-sheet';

interface FilterProps<Value> {
  selectedValue: Value | null;
  onSelect: (value: Value | null) => void;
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
  selectedValue,
  onSelect,
}: FilterProps<Season>) {
  return [null, ...SEASONS].map((season) => (
    <SeasonChip
      key={season}
      season={season}
      isSelected={season === selectedValue}
      onSelect={onSelect}
    />
  ));
});

export const StatusFilter = memo(function StatusFilter({
  selectedValue,
  onSelect,
}: FilterProps<StudyStatus>) {
  const { t } = useTranslation(['library', 'poem']);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Chip
        role="button"
        label={selectedValue ? t(`poem:statuses.${selectedValue}`) : t('level')}
        trailingIcon={CaretDownIcon}
        isSelected={selectedValue !== null}
        onPress={() => {
          Keyboard.dismiss();
          setIsSheetOpen(true);
        }}
      />
      {isSheetOpen && (
        <StatusFilterSheet
          selectedStatus={selectedValue}
          onSelect={(status) => {
            onSelect(status);
            setIsSheetOpen(false);
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
});
