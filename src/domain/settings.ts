import { z } from 'zod';

import { LANGUAGES } from './language';
import { timeOfDaySchema } from './reminder';

/**
 * A named group of stored settings. Every field of `schema` has a `catch` value, which is its
 * default and replaces an invalid stored value without affecting the other fields.
 */
export interface SettingsSection<Values> {
  name: string;
  schema: z.ZodType<Values>;
}

export const DAILY_GOALS = [10, 20, 30, 50] as const;
export const TEXT_SCALES = [1, 1.15, 1.3] as const;
export const LANGUAGE_SETTINGS = ['system', ...LANGUAGES] as const;

export const GENERAL_SETTINGS = {
  name: 'general',
  schema: z.object({
    dailyGoal: z.literal(DAILY_GOALS).catch(10),
    /** Null while the reminder is off. */
    reminderTime: timeOfDaySchema.nullable().catch(null),
    seasonalDecor: z.boolean().catch(true),
    noVoicingMarks: z.boolean().catch(false),
    textScale: z.literal(TEXT_SCALES).catch(1),
    isVoiceEnabled: z.boolean().catch(true),
    language: z.enum(LANGUAGE_SETTINGS).catch('system'),
  }),
};

export type Settings = z.infer<typeof GENERAL_SETTINGS.schema>;
