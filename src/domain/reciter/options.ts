import { z } from 'zod';

export const READING_ORDERS = ['standard', 'competition'] as const;
export const AUTO_ADVANCE_SECONDS = [0, 5, 10] as const;

/** The options of the next session. Each session stores its own copy. */
export const RECITER_OPTIONS = {
  name: 'reciter',
  schema: z.object({
    readingOrder: z.enum(READING_ORDERS).catch('standard'),
    readsPreface: z.boolean().catch(true),
    /** The competition order ignores it. */
    readsLowerTwice: z.boolean().catch(true),
    /** With 0, the reading stops after each card. */
    autoAdvanceSeconds: z.literal(AUTO_ADVANCE_SECONDS).catch(5),
  }),
};

export type ReciterOptions = z.infer<typeof RECITER_OPTIONS.schema>;
