export const cardSets = {} as const;
