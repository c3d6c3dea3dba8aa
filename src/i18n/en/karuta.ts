export const karuta = {} as const;
