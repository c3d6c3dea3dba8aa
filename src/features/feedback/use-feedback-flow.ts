import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { FeedbackDraft } from '../../domain/api-schemas';
import { useExclusiveTask } from '../../hooks/use-exclusive-task';
import type { ComposeResult, SendResult } from '../../services/feedback/feedback-service';
import { useServices } from '../../services/services';
import { navigateBack } from '../../ui/screen/navigate-back';

type DeliveryStatus = Exclude<(ComposeResult | SendResult)['status'], 'cancelled'>;
type FeedbackStep = 'editing' | 'confirmingDiscard' | 'closing' | DeliveryStatus;

export type FeedbackFlow = ReturnType<typeof useFeedbackFlow>;

/** Delivers `draft`, and asks before the screen closes with text that was not sent. */
export function useFeedbackFlow(draft: FeedbackDraft) {
  const { feedback } = useServices();
  const runExclusiveTask = useExclusiveTask();
  const [step, setStep] = useState<FeedbackStep>('editing');
  const [isDelivering, setIsDelivering] = useState(false);

  const hasUnsentText = draft.text.trim() !== '' && step !== 'sent' && step !== 'closing';
  const allowRemoval = usePreventRemove(hasUnsentText, () => {
    Keyboard.dismiss();
    setStep('confirmingDiscard');
  });

  function deliverDraft(method: 'compose' | 'send') {
    runExclusiveTask(async () => {
      setIsDelivering(true);
      const { status } = await feedback[method](draft);
      setIsDelivering(false);
      setStep(status === 'cancelled' ? 'editing' : status);
    });
  }

  function closeForm() {
    setStep('closing');
    allowRemoval();
    navigateBack();
  }

  return { step, isDelivering, deliverDraft, closeForm, resumeEditing: () => setStep('editing') };
}
