import { setStringAsync } from 'expo-clipboard';
import { composeAsync, isAvailableAsync, MailComposerStatus } from 'expo-mail-composer';
import { Platform } from 'react-native';

import { formatFeedbackMail, type FeedbackMail } from '../../domain/feedback-mail';
import { BackendStatusError, createBackendClient } from '../backend/backend-client';
import type { ComposeResult, FeedbackService } from './feedback-service';

const HTTP_TOO_MANY_REQUESTS = 429;

interface MailFeedbackOptions {
  backendUrl: string;
  supportEmail: string;
}

/** Resolves null when no composer can open. */
async function openComposer(mail: FeedbackMail, recipient: string): Promise<ComposeResult | null> {
  try {
    if (!(await isAvailableAsync())) return null;
    const { status } = await composeAsync({ recipients: [recipient], ...mail });
    if (status === MailComposerStatus.CANCELLED) return { status: 'cancelled' };
    // Android reports SENT even for a discarded draft.
    const isSent = Platform.OS === 'ios' && status === MailComposerStatus.SENT;
    return { status: isSent ? 'sent' : 'opened' };
  } catch {
    return null;
  }
}

async function copyMail({ subject, body }: FeedbackMail): Promise<ComposeResult> {
  const isCopied = await setStringAsync(`${subject}\n\n${body}`).catch(() => false);
  return { status: isCopied ? 'copied' : 'copyFailed' };
}

export function createMailFeedbackService({
  backendUrl,
  supportEmail,
}: MailFeedbackOptions): FeedbackService {
  const backend = createBackendClient(backendUrl);
  let activeComposition: Promise<ComposeResult> | null = null;

  async function composeMail(mail: FeedbackMail): Promise<ComposeResult> {
    return (await openComposer(mail, supportEmail)) ?? copyMail(mail);
  }

  return {
    compose(draft) {
      // A second `composeAsync` rejects on iOS, and on Android leaves the first one unsettled.
      activeComposition ??= composeMail(formatFeedbackMail(draft)).finally(() => {
        activeComposition = null;
      });
      return activeComposition;
    },

    async send(draft) {
      try {
        await backend.sendFeedback(draft);
        return { status: 'sent' };
      } catch (error) {
        const isRateLimited =
          error instanceof BackendStatusError && error.status === HTTP_TOO_MANY_REQUESTS;
        return { status: isRateLimited ? 'rateLimited' : 'unreachable' };
      }
    },
  };
}
