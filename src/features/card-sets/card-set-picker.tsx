import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { writeSettings } from '../../db/settings';
import { CARD_SET_SELECTION, type CardSet, type CardSetActivity } from '../../domain/card-sets';
import { getActivityPoemNumbers } from '../../domain/locks';
import { useCardSets } from '../../hooks/use-card-sets';
import { useEntitlement } from '../../hooks/use-entitlement';
import { useTransaction } from '../../hooks/use-transaction';
import { getCardSetName } from '../../i18n/card-set-name';
import { Button } from '../../ui/controls/button';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { useLayout } from '../../ui/layout/use-layout';
import { CloseButton, Header } from '../../ui/screen/header';
import { Notice } from '../../ui/surfaces/notice';
import { TextSpan } from '../../ui/text/text';
import { CardSetScreenLayout } from './card-set-screen-layout';
import { isCardSetUsable } from './card-set-usability';
import { CustomOptions } from './custom-options';
import type { PickerOption } from './picker-option';
import { PresetOptions } from './preset-options';
import { SelectionNotice } from './selection-notice';

interface CardSetPickerProps {
  activity: CardSetActivity;
  storedCardSet: CardSet;
  isSelectionDeleted: boolean;
  onSaved: () => void;
}

export function CardSetPicker({
  activity,
  storedCardSet,
  isSelectionDeleted,
  onSaved,
}: CardSetPickerProps) {
  const { t } = useTranslation(['cardSets', 'common']);
  const { t: tPoem } = useTranslation('poem');
  const runTransaction = useTransaction();
  const { isUnlocked } = useEntitlement();
  const { isNarrowForText } = useLayout();
  const cardSets = useCardSets();
  const [selectedId, setSelectedId] = useState(storedCardSet.id);
  const [showsCustomSets, setShowsCustomSets] = useState(storedCardSet.kind === 'custom');

  const countAvailablePoems = (cardSet: CardSet) =>
    getActivityPoemNumbers(cardSet, activity, isUnlocked).length;
  const selectedCardSet = cardSets.find(({ id }) => id === selectedId) ?? storedCardSet;
  const selectedCount = countAvailablePoems(selectedCardSet);
  const isUsable = isCardSetUsable(selectedCardSet, activity, isUnlocked);

  function getOption(cardSet: CardSet): PickerOption {
    const count = cardSet.poemNumbers.length;
    const availableCount = countAvailablePoems(cardSet);
    const isLocked = count > 0 && availableCount === 0;
    const countText =
      isLocked || availableCount === count
        ? tPoem('poemCount', { count })
        : t('picker.availableCount', { availableCount, poemCount: count });
    return {
      countText,
      label: `${getCardSetName(cardSet, tPoem)}, ${isLocked ? t('common:locked') : countText}`,
      isSelected: cardSet.id === selectedCardSet.id,
      isLocked,
      onPress: () => (isLocked ? router.navigate('/unlock') : setSelectedId(cardSet.id)),
    };
  }

  function saveSelection() {
    const changes = { [activity]: selectedCardSet.id };
    runTransaction((database) => writeSettings(database, CARD_SET_SELECTION, changes), onSaved);
  }

  const notice = (
    <SelectionNotice cardSet={selectedCardSet} availableCount={selectedCount} isUsable={isUsable} />
  );
  // In large text a notice covers half of the list, which only a disabled button justifies.
  const showsNoticeInBar = !isNarrowForText || !isUsable;

  return (
    <CardSetScreenLayout
      header={<Header title={tPoem('cardSets.label')} leading={<CloseButton />} />}
      countLabel={
        <TextSpan isUserText={selectedCardSet.kind === 'custom'}>
          {getCardSetName(selectedCardSet, tPoem)}
        </TextSpan>
      }
      poemCount={selectedCount}
      notice={showsNoticeInBar && notice}
      button={<Button label={t('picker.confirm')} isDisabled={!isUsable} onPress={saveSelection} />}
    >
      {isSelectionDeleted && <Notice message={tPoem('cardSets.deleted')} />}
      <SegmentedControl
        label={t('picker.source')}
        options={[
          { value: false, label: t('picker.presets') },
          { value: true, label: t('picker.customSets') },
        ]}
        selectedValue={showsCustomSets}
        onSelect={setShowsCustomSets}
      />
      {showsCustomSets ? (
        <CustomOptions activity={activity} cardSets={cardSets} getOption={getOption} />
      ) : (
        <PresetOptions cardSets={cardSets} getOption={getOption} />
      )}
      {!showsNoticeInBar && notice}
    </CardSetScreenLayout>
  );
}
