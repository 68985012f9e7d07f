import type { handsFree as english } from '../en/handsFree';

export const handsFree: typeof english = {};
