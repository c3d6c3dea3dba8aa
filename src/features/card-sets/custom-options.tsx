import { router } from 'expo-router';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useTranslation } from 'react-i18next';

import { filterCardSetsByKind, type CardSetActivity } from '../../domain/card-sets';
import { CustomCardSetRow } from '../../ui/card-sets/custom-card-set-row';
import { Button } from '../../ui/controls/button';
import { LockBadge } from '../../ui/indicators/lock-badge';
import { SelectionMark } from '../../ui/indicators/selection-mark';
import { Columns } from '../../ui/layout/columns';
import { useLayout } from '../../ui/layout/use-layout';
import { EmptyState } from '../../ui/surfaces/empty-state';
import { ListPanel } from '../../ui/surfaces/panel';
import { RabbitHint } from '../../ui/surfaces/rabbit-hint';
import { PhraseText } from '../../ui/text/phrase-text';
import { CardSetPreview } from './card-set-preview';
import type { PickerListProps } from './picker-option';

interface CustomOptionsProps extends PickerListProps {
  activity: CardSetActivity;
}

export function CustomOptions({ activity, cardSets, getOption }: CustomOptionsProps) {
  const { t } = useTranslation('cardSets');
  const { isWide, isNarrowForText } = useLayout();
  const customSets = filterCardSetsByKind(cardSets, 'custom');
  const createButton = (
    <Button
      variant="secondary"
      icon={PlusIcon}
      label={t('create')}
      onPress={() => router.navigate(`/card-sets/edit?activity=${activity}`)}
    />
  );

  if (customSets.length === 0) {
    return (
      <EmptyState pose="reading" title={t('picker.noCustomSets')} message={t('picker.customHint')}>
        {createButton}
      </EmptyState>
    );
  }

  const rows = customSets.map((cardSet) => {
    const { label, countText, isSelected, isLocked, onPress } = getOption(cardSet);
    return (
      <CustomCardSetRow
        key={cardSet.id}
        role="radio"
        aria-checked={isSelected}
        label={label}
        cardSet={cardSet}
        subtitle={countText}
        leading={isLocked ? <LockBadge /> : <SelectionMark isSelected={isSelected} />}
        onPress={onPress}
      />
    );
  });
  const poemNumbers =
    customSets.find((cardSet) => getOption(cardSet).isSelected)?.poemNumbers ?? [];
  const showsPreview = isWide && poemNumbers.length > 0;
  const hint = (
    <RabbitHint pose="reading" rabbitHeight={isNarrowForText ? 64 : 112}>
      <PhraseText variant="label">{t('picker.customUses')}</PhraseText>
    </RabbitHint>
  );
  return (
    <Columns
      start={
        <>
          <ListPanel>{rows}</ListPanel>
          {createButton}
          {showsPreview && hint}
        </>
      }
      end={showsPreview ? <CardSetPreview poemNumbers={poemNumbers} /> : hint}
    />
  );
}
