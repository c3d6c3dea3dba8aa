export const poemDetail = {} as const;
