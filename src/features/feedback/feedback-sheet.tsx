import { PaperPlaneTiltIcon } from 'phosphor-react-native/src/icons/PaperPlaneTilt';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/services';
import { Button } from '../../ui/controls/button';
import { TextButton } from '../../ui/controls/text-button';
import { getConfirmationSheetProps } from '../../ui/screen/confirmation-sheet';
import { Sheet } from '../../ui/screen/sheet';
import { useAnnouncement } from '../../ui/text/use-announcement';
import type { FeedbackFlow } from './use-feedback-flow';

function DeliveryActions({ flow }: { flow: FeedbackFlow }) {
  const { t } = useTranslation('feedback');
  const { step, isDelivering, deliverDraft, closeForm, resumeEditing } = flow;

  return (
    <>
      {step === 'opened' ? (
        <Button label={t('done')} onPress={closeForm} />
      ) : (
        <Button
          label={t('sendFromApp')}
          icon={PaperPlaneTiltIcon}
          isBusy={isDelivering}
          onPress={() => deliverDraft('send')}
        />
      )}
      <TextButton label={t('backToMessage')} isDisabled={isDelivering} onPress={resumeEditing} />
    </>
  );
}

/** The outcome of a delivery, or the question before a draft is discarded. */
export function FeedbackSheet({ flow }: { flow: FeedbackFlow }) {
  const { t } = useTranslation('feedback');
  const { supportEmail } = useServices().appInfo;
  const { step, isDelivering, closeForm, resumeEditing } = flow;
  const isOpen = step !== 'editing' && step !== 'closing' && step !== 'sent';
  useAnnouncement(isOpen && !isDelivering ? t(`steps.${step}.title`) : null);
  if (!isOpen) return null;

  const title = t(`steps.${step}.title`);
  const message = t(`steps.${step}.message`, { supportEmail });
  if (step === 'confirmingDiscard') {
    const sheetProps = getConfirmationSheetProps({
      title,
      message,
      confirmLabel: t('discard'),
      cancelLabel: t('keepWriting'),
      onConfirm: closeForm,
      onCancel: resumeEditing,
    });
    return <Sheet {...sheetProps} />;
  }

  // Text typed during a send would be lost when the send succeeds.
  function closeSheet() {
    if (!isDelivering) resumeEditing();
  }

  return (
    <Sheet
      pose={step === 'copied' || step === 'opened' ? 'reading' : 'thinking'}
      title={title}
      message={message}
      onClose={closeSheet}
    >
      <DeliveryActions flow={flow} />
    </Sheet>
  );
}
