import { usePreventRemove } from 'expo-router';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useRef, useState, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView } from 'react-native';

import { deleteCustomCardSet, writeCustomCardSet } from '../../db/card-sets';
import { writeSettings } from '../../db/settings';
import { createCardSetDraft, parseCardSetDraft } from '../../domain/card-set-draft';
import { buildCustomCardSet, CARD_SET_SELECTION } from '../../domain/card-sets';
import type { CardSetActivity, StoredCardSet } from '../../domain/card-sets';
import { FREE_POEM_COUNT, isPoemLocked } from '../../domain/locks';
import { useEntitlement } from '../../hooks/use-entitlement';
import { useTransaction } from '../../hooks/use-transaction';
import { Button } from '../../ui/controls/button';
import { useLayout } from '../../ui/layout/use-layout';
import { useIsMotionReduced } from '../../ui/motion/reduced-motion';
import { ConfirmationSheet } from '../../ui/screen/confirmation-sheet';
import { Header, HeaderButton } from '../../ui/screen/header';
import { LockNotice } from '../../ui/surfaces/notice';
import { CardSetScreenLayout } from './card-set-screen-layout';
import { isCardSetUsable } from './card-set-usability';
import { DraftFields } from './draft-fields';
import { PoemSelector } from './poem-selector';
import { useCloseScreen } from './use-close-screen';

type DestructiveAction = 'discard' | 'delete';

interface CardSetEditorProps {
  /** Undefined for a new set. */
  cardSet: StoredCardSet | undefined;
  defaultName: string;
  /** The activity for which saving also selects the set, if it has enough poems. */
  activity: CardSetActivity | undefined;
}

export function CardSetEditor({ cardSet, defaultName, activity }: CardSetEditorProps) {
  const { t } = useTranslation('cardSets');
  const runTransaction = useTransaction();
  const { isUnlocked } = useEntitlement();
  const { isShort, isNarrowForText } = useLayout();
  const isMotionReduced = useIsMotionReduced();
  const { isClosing, closeScreen } = useCloseScreen();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);

  const initialDraft = createCardSetDraft(cardSet);
  const [name, setName] = useState(initialDraft.name);
  const [rangesText, setRangesText] = useState(initialDraft.rangesText);
  const [showsRangesError, setShowsRangesError] = useState(false);
  const [pendingAction, setPendingAction] = useState<DestructiveAction | null>(null);

  const draft = { name, rangesText };
  const parsedDraft = parseCardSetDraft(draft, defaultName);
  const { poemNumbers } = parsedDraft;
  const hasChanges = name !== initialDraft.name || rangesText !== initialDraft.rangesText;

  function requestConfirmation(action: DestructiveAction) {
    Keyboard.dismiss();
    setPendingAction(action);
  }
  usePreventRemove(hasChanges && !isClosing, () => requestConfirmation('discard'));

  function saveCardSet() {
    if (isClosing) return;
    if (!parsedDraft.isValid) {
      setShowsRangesError(true);
      scrollViewRef.current?.scrollTo({ y: 0, animated: !isMotionReduced });
      return;
    }
    const values = { id: cardSet?.id, name: parsedDraft.name, poemNumbers };
    runTransaction((database) => {
      const savedCardSet = buildCustomCardSet(writeCustomCardSet(database, values));
      if (activity && isCardSetUsable(savedCardSet, activity, isUnlocked)) {
        writeSettings(database, CARD_SET_SELECTION, { [activity]: savedCardSet.id });
      }
    }, closeScreen);
  }

  function confirmPendingAction() {
    setPendingAction(null);
    if (pendingAction === 'delete' && cardSet) {
      runTransaction((database) => deleteCustomCardSet(database, cardSet.id), closeScreen);
    } else {
      closeScreen();
    }
  }

  const deleteButton = cardSet && (
    <HeaderButton
      label={t('editor.delete')}
      icon={TrashIcon}
      onPress={() => requestConfirmation('delete')}
    />
  );
  // Above the keyboard of a small screen, a notice in the bar would cover the fields.
  const showsNoticeInBar = !isShort && !isNarrowForText;
  const lockNotice = poemNumbers.some((poemNumber) => isPoemLocked(poemNumber, isUnlocked)) && (
    <LockNotice message={t('editor.partlyLocked', { freeCount: FREE_POEM_COUNT })} />
  );

  return (
    <CardSetScreenLayout
      header={
        <Header
          title={t(cardSet ? 'editor.editTitle' : 'editor.newTitle')}
          trailing={deleteButton}
        />
      }
      scrollViewRef={scrollViewRef}
      countLabel={t('editor.selected')}
      poemCount={poemNumbers.length}
      notice={showsNoticeInBar && lockNotice}
      button={<Button label={t('editor.save')} onPress={saveCardSet} />}
    >
      <PoemSelector
        fields={
          <DraftFields
            draft={draft}
            parsedDraft={parsedDraft}
            defaultName={defaultName}
            showsRangesError={showsRangesError}
            onChangeName={setName}
            onChangeRanges={(text) => {
              setRangesText(text);
              setShowsRangesError(false);
            }}
            onBlurRanges={() => setShowsRangesError(rangesText !== '')}
          />
        }
        rangesText={rangesText}
        poemNumbers={poemNumbers}
        isUnlocked={isUnlocked}
        onChangeRanges={setRangesText}
      />
      {!showsNoticeInBar && lockNotice}
      {pendingAction && (
        <ConfirmationSheet
          title={t(`${pendingAction}.title`)}
          message={t(`${pendingAction}.message`)}
          confirmLabel={t(`${pendingAction}.confirm`)}
          cancelLabel={t(`${pendingAction}.cancel`)}
          onConfirm={confirmPendingAction}
          onCancel={() => setPendingAction(null)}
        />
      )}
    </CardSetScreenLayout>
  );
}
