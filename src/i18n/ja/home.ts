import type { home as english } from '../en/home';
import type { Japanese } from '../japanese';

export const home: Japanese<typeof english> = {};
