import type { poemDetail as english } from '../en/poem-detail';
import type { Japanese } from '../japanese';

export const poemDetail: Japanese<typeof english> = {};
