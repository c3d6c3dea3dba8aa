import type { courses as english } from '../en/courses';
import type { Japanese } from '../japanese';

export const courses: Japanese<typeof english> = {};
