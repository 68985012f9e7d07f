import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { Expression } from 'firebase-functions/params';
import type { AnalysisQueue } from './analysis/queue/analysisQueue';
import type { Limits } from './limits';
import type { Mailer } from './mail/mailer';
import type { ModelResources } from './modelResources';
import type { Resource } from './resource';
import type { ObjectStore } from './storage/objectStore';

/** Everything that the functions reach outside their own code. An entry point supplies it. */
export interface FunctionDependencies extends ModelResources {
  region: string | Expression<string>;
  firestore: Firestore;
  auth: Auth;
  objectStore: Resource<ObjectStore>;
  mailer: Resource<Mailer>;
  /** The HMAC key of sign-in codes and of the addresses that they are stored under. */
  signInCodeKey: Resource<string>;
  analysisQueue: AnalysisQueue;
  limits: Limits;
  getNowMs(): number;
}
