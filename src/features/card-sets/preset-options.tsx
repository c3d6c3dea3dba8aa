import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { filterCardSetsByKind, getCourseBounds, type CardSet } from '../../domain/card-sets';
import { useLanguage } from '../../i18n/use-language';
import { CardSetCaption } from '../../ui/card-sets/card-set-caption';
import { CardSetGrid } from '../../ui/card-sets/card-set-grid';
import { CardSetIcon } from '../../ui/card-sets/card-set-icon';
import { Touchable } from '../../ui/controls/touchable';
import { LockBadge } from '../../ui/indicators/lock-badge';
import { SelectionMark } from '../../ui/indicators/selection-mark';
import { Columns } from '../../ui/layout/columns';
import { useLayout } from '../../ui/layout/use-layout';
import { panelSurface } from '../../ui/surfaces/panel';
import { SectionHeader } from '../../ui/text/section-header';
import { colors, radii, spacing } from '../../ui/theme';
import type { PickerListProps, PickerOption } from './picker-option';

const ICON_SIZES = { picture: 50, numeral: 34 };
const UNFOLDED_ICON_SIZES = { picture: 70, numeral: 42 };
const TABLET_ICON_SIZES = { picture: 92, numeral: 52 };
const MIN_ROW_TILE_WIDTH = 160;
const MIN_TILE_WIDTHS = {
  ja: { numbered: 52, color: 52, syllable: 50 },
  en: { numbered: 60, color: 60, syllable: 70 },
};

function isRowTile({ kind }: CardSet): boolean {
  return kind === 'all' || kind === 'missed';
}

function useIconSizes() {
  const { isWide, isTablet, isLandscapePhone } = useLayout();
  if (isTablet) return TABLET_ICON_SIZES;
  return isWide && !isLandscapePhone ? UNFOLDED_ICON_SIZES : ICON_SIZES;
}

function PresetTile({ cardSet, option }: { cardSet: CardSet; option: PickerOption }) {
  const { t } = useTranslation('cardSets');
  const { label, countText, isSelected, isLocked, onPress } = option;
  const iconSizes = useIconSizes();
  const detail =
    cardSet.kind === 'numbered' ? t('picker.range', getCourseBounds(cardSet)) : countText;

  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, isRowTile(cardSet) && styles.rowTile, isSelected && styles.selectedTile]}
    >
      <CardSetIcon
        cardSet={cardSet}
        size={cardSet.kind === 'syllable' ? iconSizes.numeral : iconSizes.picture}
      />
      <CardSetCaption
        cardSet={cardSet}
        details={[detail]}
        nameSize={isRowTile(cardSet) ? 15 : undefined}
      />
      {isSelected && <SelectionMark isSelected style={styles.selectionMark} />}
      {isLocked && <LockBadge style={styles.lockBadge} />}
    </Touchable>
  );
}

export function PresetOptions({ cardSets, getOption }: PickerListProps) {
  const { t } = useTranslation('cardSets');
  const minTileWidths = MIN_TILE_WIDTHS[useLanguage()];
  const renderTile = (cardSet: CardSet) => (
    <PresetTile cardSet={cardSet} option={getOption(cardSet)} />
  );
  const renderSection = (kind: keyof typeof minTileWidths) => (
    <Fragment key={kind}>
      <SectionHeader title={t(`picker.sections.${kind}`)} />
      <CardSetGrid
        cardSets={filterCardSetsByKind(cardSets, kind)}
        minTileWidth={minTileWidths[kind]}
        renderTile={renderTile}
      />
    </Fragment>
  );

  return (
    <Columns
      start={
        <>
          <CardSetGrid
            cardSets={cardSets.filter(isRowTile)}
            minTileWidth={MIN_ROW_TILE_WIDTH}
            renderTile={renderTile}
          />
          {renderSection('numbered')}
        </>
      }
      end={[renderSection('color'), renderSection('syllable')]}
    />
  );
}

const styles = StyleSheet.create({
  tile: {
    ...panelSurface,
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
  },
  rowTile: { flexDirection: 'row', justifyContent: 'center' },
  selectedTile: {
    borderColor: colors.secondary,
    backgroundColor: colors.secondaryMuted,
    boxShadow: `0 0 0 1px ${colors.secondary}`,
  },
  selectionMark: { position: 'absolute', top: -9, left: -6 },
  lockBadge: { position: 'absolute', top: -9, right: -4 },
});
