import type {
  CallableName,
  CallableResponse,
  Profile,
} from '@kerbline/contract';
import type { CallableRequest } from 'firebase-functions/https';
import { randomUUID } from 'node:crypto';
import { MODEL_DIRECTORY } from '../../dev/analysis/modelDirectory';
import type { AdminClient } from '../../dev/backend/adminClient';
import { createDevDependencies } from '../../dev/functions/devDependencies';
import { createFunctions } from '../../functions/src/createFunctions';
import type { FunctionDependencies } from '../../functions/src/dependencies';
import { PRODUCTION_LIMITS } from '../../functions/src/limits';
import { FakeAnalysisQueue } from './FakeAnalysisQueue';

export type FunctionHarness = ReturnType<typeof createFunctionHarness>;

/**
 * Runs the functions in the test's process, with the production limits, against the Firestore
 * emulator, the SMTP catcher and the object store. This avoids the emulator's process per function.
 */
export function createFunctionHarness(
  { app, addresses }: AdminClient,
  overrides: Partial<FunctionDependencies> = {},
) {
  const queue = new FakeAnalysisQueue();
  const dependencies: FunctionDependencies = {
    ...createDevDependencies(app, {
      addresses,
      modelDirectory: MODEL_DIRECTORY,
    }),
    limits: PRODUCTION_LIMITS,
    analysisQueue: queue,
    ...overrides,
  };
  const functions = createFunctions(dependencies);

  /** `caller` null is signed out. By default each call comes from another IP address. */
  function callAs<Name extends CallableName>(
    caller: Profile | null,
    name: Name,
    data: unknown,
    forwardedFor: string = randomUUID(),
  ) {
    const auth = caller && {
      uid: caller.userId,
      token: { orgId: caller.orgId, role: caller.role },
    };
    const request = {
      data,
      auth,
      rawRequest: { headers: { 'x-forwarded-for': forwardedFor } },
    };
    return functions[name].run(
      request as unknown as CallableRequest,
    ) as Promise<CallableResponse<Name>>;
  }

  return { dependencies, functions, queue, callAs };
}
