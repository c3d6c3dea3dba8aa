/** The games that the rules guide explains. */
export const GROUP_GAME_IDS = ['monk-flip', 'scattered', 'two-team'] as const;

export type GroupGameId = (typeof GROUP_GAME_IDS)[number];
