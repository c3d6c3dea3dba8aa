import type { cardSets as english } from '../en/card-sets';
import type { Japanese } from '../japanese';

export const cardSets: Japanese<typeof english> = {};
