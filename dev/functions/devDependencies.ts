import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createCloudTasksQueue } from '../../functions/src/analysis/queue/cloudTasksQueue';
import type { FunctionDependencies } from '../../functions/src/dependencies';
import { PRODUCTION_LIMITS, type Limits } from '../../functions/src/limits';
import { defineModelResources } from '../../functions/src/modelResources';
import { defineResource } from '../../functions/src/resource';
import {
  FUNCTIONS_REGION,
  getServiceUrl,
  type BackendAddresses,
} from '../backend/addresses';
import { createDevObjectStore } from '../backend/objectStore/devObjectStore';

const DEV_LIMITS: Limits = {
  ...PRODUCTION_LIMITS,
  // Tests and the preview sign in often, all from one IP address.
  codesPerAddressPerHour: Infinity,
  signInRequestsPerIpPerHour: Infinity,
  // The emulator starts a process, with its own copy of the models, for each concurrent task.
  analysisConcurrency: 2,
};

export interface DevSettings {
  addresses: BackendAddresses;
  modelDirectory: string;
}

export function createDevDependencies(
  app: App,
  { addresses, modelDirectory }: DevSettings,
): FunctionDependencies {
  return {
    region: FUNCTIONS_REGION,
    firestore: getFirestore(app),
    auth: getAuth(app),
    objectStore: defineResource(async () =>
      createDevObjectStore(getServiceUrl(addresses, 'objectStore')),
    ),
    mailer: defineResource(async () => {
      const { createSmtpMailer } =
        await import('../../functions/src/mail/smtpMailer');
      return createSmtpMailer(
        getServiceUrl(addresses, 'smtp'),
        'sign-in@kerbline.test',
      );
    }),
    signInCodeKey: defineResource(
      async () => 'kerbline-development-sign-in-code-key',
    ),
    analysisQueue: createCloudTasksQueue(() => FUNCTIONS_REGION),
    ...defineModelResources(modelDirectory),
    limits: DEV_LIMITS,
    getNowMs: Date.now,
  };
}
