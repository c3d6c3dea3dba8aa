import type { monkFlip as english } from '../en/monk-flip';
import type { Japanese } from '../japanese';

export const monkFlip: Japanese<typeof english> = {};
