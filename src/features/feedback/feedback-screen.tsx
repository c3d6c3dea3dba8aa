import { useLocalSearchParams } from 'expo-router';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { findPoemByParameter } from '../../content/poems';
import { feedbackDraftSchema } from '../../domain/api-schemas';
import { useIsKeyboardVisible } from '../../hooks/use-is-keyboard-visible';
import { Button } from '../../ui/controls/button';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { Columns } from '../../ui/layout/columns';
import { ContentColumn } from '../../ui/layout/content-column';
import { useLayout } from '../../ui/layout/use-layout';
import { CloseButton, Header, HeaderButton } from '../../ui/screen/header';
import { Screen } from '../../ui/screen/screen';
import { Notice } from '../../ui/surfaces/notice';
import { spacing } from '../../ui/theme';
import { CardPreview } from './card-preview';
import { FeedbackSheet } from './feedback-sheet';
import { MessageField } from './message-field';
import { SentScreen } from './sent-screen';
import { TopicPicker } from './topic-picker';
import { useFeedbackDraft } from './use-feedback-draft';
import { useFeedbackFlow } from './use-feedback-flow';
import { useFieldScroll } from './use-field-scroll';
import { WritingHint } from './writing-hint';

export function FeedbackScreen() {
  const { t } = useTranslation('feedback');
  const { isShort } = useLayout();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { poemNumber, hidesPoem } = useLocalSearchParams();
  const { draft, availableKinds, reportedPoem, setKind, setTopics, setText } = useFeedbackDraft(
    findPoemByParameter(poemNumber),
  );
  const flow = useFeedbackFlow(draft);
  const {
    scrollViewRef,
    scrollToField,
    scrollToFocusedField,
    measureStartColumn,
    setIsFieldFocused,
  } = useFieldScroll();
  const [showsBlankError, setShowsBlankError] = useState(false);

  if (flow.step === 'sent') return <SentScreen />;

  function submitDraft() {
    Keyboard.dismiss();
    const isValid = feedbackDraftSchema.shape.text.safeParse(draft.text).success;
    setShowsBlankError(!isValid);
    if (isValid) flow.deliverDraft('compose');
    else scrollToField();
  }

  const hideKeyboardButton = isKeyboardVisible && (
    <HeaderButton label={t('hideKeyboard')} icon={CheckIcon} onPress={() => Keyboard.dismiss()} />
  );
  // Above the keyboard of a short window, the button would leave no room for the field.
  const submitButton = !(isKeyboardVisible && isShort) && (
    <Button
      label={t('sendByMail')}
      icon={EnvelopeSimpleIcon}
      isBusy={flow.isDelivering && flow.step === 'editing'}
      onPress={submitDraft}
    />
  );

  return (
    <Screen
      contentWidth="full"
      header={<Header title={t('title')} leading={<CloseButton />} trailing={hideKeyboardButton} />}
      footer={submitButton}
    >
      <ScrollView
        ref={scrollViewRef}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        onLayout={scrollToFocusedField}
      >
        <ContentColumn style={styles.content}>
          <Columns
            start={
              <View onLayout={measureStartColumn} style={styles.startColumn}>
                <SegmentedControl
                  label={t('kindLabel')}
                  options={availableKinds.map((value) => ({ value, label: t(`kinds.${value}`) }))}
                  selectedValue={draft.kind}
                  onSelect={setKind}
                />
                {reportedPoem && !hidesPoem && <CardPreview poem={reportedPoem} />}
                {draft.kind === 'cardError' ? (
                  <TopicPicker topics={draft.topics} onChange={setTopics} />
                ) : (
                  <WritingHint kind={draft.kind} />
                )}
              </View>
            }
            end={
              <>
                <MessageField
                  draft={draft}
                  showsBlankError={showsBlankError}
                  onChangeText={setText}
                  onFocus={() => setIsFieldFocused(true)}
                  onBlur={() => setIsFieldFocused(false)}
                />
                <Notice message={t(reportedPoem ? 'attachments.card' : 'attachments.general')} />
              </>
            }
          />
        </ContentColumn>
      </ScrollView>
      <FeedbackSheet flow={flow} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.sm },
  startColumn: { gap: spacing.sm },
});
