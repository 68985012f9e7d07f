import type { workOrders as english } from '../en/workOrders';

export const workOrders: typeof english = {};
