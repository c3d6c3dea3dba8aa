import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { SEASONS } from '../../../domain/poem';
import type { PoemFilters } from '../../../domain/search/filters';
import { Chip } from '../../../ui/controls/chip';
import { LevelFilterSheet } from './level-filter-sheet';

const CHIP_GAP = 4;

interface FilterBarProps {
  filters: PoemFilters;
  onChangeFilters: (filters: PoemFilters) => void;
}

export const FilterBar = memo(function FilterBar({ filters, onChangeFilters }: FilterBarProps) {
  const { t } = useTranslation(['library', 'poem']);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View style={styles.row}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View role="radiogroup" aria-label={t('season')} style={styles.row}>
          {[null, ...SEASONS].map((season) => (
            <Chip
              key={season}
              label={season ? t(`poem:themes.${season}`) : t('allSeasons')}
              isSelected={season === filters.season}
              onPress={() => onChangeFilters({ ...filters, season })}
            />
          ))}
        </View>
      </ScrollView>
      <Chip
        role="button"
        label={filters.status ? t(`poem:statuses.${filters.status}`) : t('level')}
        trailingIcon={CaretDownIcon}
        isSelected={filters.status !== null}
        onPress={() => {
          Keyboard.dismiss();
          setIsSheetOpen(true);
        }}
      />
      {isSheetOpen && (
        <LevelFilterSheet
          selectedStatus={filters.status}
          onSelect={(status) => {
            onChangeFilters({ ...filters, status });
            setIsSheetOpen(false);
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: CHIP_GAP },
});
