import type { assess as english } from '../en/assess';

export const assess: typeof english = {};
