import { z } from 'zod';

export const MIN_PLAYER_COUNT = 2;
export const MAX_PLAYER_COUNT = 6;
export const COMPUTER_COUNTS = [1, 2, 3, 4, 5] as const;
export const PLAY_MODES = ['group', 'computer'] as const;

export const MONK_FLIP_SETUP = {
  name: 'monkFlip',
  schema: z.object({
    mode: z.enum(PLAY_MODES).catch('group'),
    /** The `computer` mode uses only the first name. */
    names: z.array(z.string()).min(MIN_PLAYER_COUNT).max(MAX_PLAYER_COUNT).catch(['', '']),
    computerCount: z.literal(COMPUTER_COUNTS).catch(1),
    monkRule: z.boolean().catch(false),
    emperorRule: z.boolean().catch(false),
  }),
};

export type MonkFlipSetup = z.infer<typeof MONK_FLIP_SETUP.schema>;
