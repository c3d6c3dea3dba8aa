import type { karuta as english } from '../en/karuta';
import type { Japanese } from '../japanese';

export const karuta: Japanese<typeof english> = {};
