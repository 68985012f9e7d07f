import { assess } from './assess';
import { auth } from './auth';
import { common } from './common';
import { handsFree } from './handsFree';
import { results } from './results';
import { settings } from './settings';
import { uploads } from './uploads';
import { workOrders } from './workOrders';

export const de = {
  assess,
  auth,
  common,
  handsFree,
  results,
  settings,
  uploads,
  workOrders,
};
