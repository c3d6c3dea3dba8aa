import type { Mailer } from '../../server/src/upstream';
import type { FeedbackMail } from '../../src/domain/feedback-mail';

export function createFakeMailer(): Mailer & { readonly messages: FeedbackMail[] } {
  const messages: FeedbackMail[] = [];
  return {
    messages,
    async sendMail(mail) {
      messages.push(mail);
    },
  };
}
