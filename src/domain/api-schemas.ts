import { z } from 'zod';

import { poemNumberSchema } from './poem';

/** The non-consumable product, under the same id in App Store Connect and Play Console. */
export const FULL_UNLOCK_PRODUCT_ID = 'full_unlock';

export const API_PATHS = {
  health: '/health',
  verification: '/v1/purchases/verify',
  feedback: '/v1/feedback',
} as const;

const MAX_PRODUCT_ID_LENGTH = 100;
/** Google takes the token as a path segment, where `.` and `..` would change the path. */
const MIN_TOKEN_LENGTH = 3;
/** Apple's JWS embeds three certificates, which makes it several kilobytes long. */
const MAX_TOKEN_LENGTH = 16_384;

export const purchaseProofSchema = z.object({
  store: z.enum(['apple', 'google']),
  productId: z.string().min(1).max(MAX_PRODUCT_ID_LENGTH),
  token: z
    .string()
    .min(MIN_TOKEN_LENGTH)
    .max(MAX_TOKEN_LENGTH)
    .regex(/^[!-~]*$/, 'must be printable ASCII'),
});
export type PurchaseProof = z.infer<typeof purchaseProofSchema>;

export const ownershipSchema = z.object({ productId: z.string(), owned: z.boolean() });
export type Ownership = z.infer<typeof ownershipSchema>;

export const healthSchema = z.object({ status: z.literal('ok') });

export const MAX_FEEDBACK_CHARACTERS = 1000;
export const FEEDBACK_KINDS = ['cardError', 'bug', 'request'] as const;
/** The parts of a card that a `cardError` report can point to. */
export const FEEDBACK_TOPICS = [
  'poemText',
  'reading',
  'recitation',
  'decidingSyllables',
  'commentary',
  'author',
] as const;

/** Counts code points without surrounding whitespace. */
export function countFeedbackCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

export const feedbackDraftSchema = z.object({
  kind: z.enum(FEEDBACK_KINDS),
  poemNumber: poemNumberSchema.nullable(),
  topics: z.array(z.enum(FEEDBACK_TOPICS)).max(FEEDBACK_TOPICS.length).optional(),
  text: z
    .string()
    .trim()
    .min(1, 'must not be blank')
    .refine(
      (text) => countFeedbackCharacters(text) <= MAX_FEEDBACK_CHARACTERS,
      `must have at most ${MAX_FEEDBACK_CHARACTERS} characters`,
    ),
  appVersion: z.string().regex(/^[\w.+() -]{1,40}$/, 'must be a version such as 1.2.0'),
});
export type FeedbackDraft = z.infer<typeof feedbackDraftSchema>;
export type FeedbackKind = (typeof FEEDBACK_KINDS)[number];
export type FeedbackTopic = (typeof FEEDBACK_TOPICS)[number];

export const feedbackResponseSchema = z.object({ status: z.literal('sent') });
