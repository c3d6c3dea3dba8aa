export const monkFlip = {} as const;
