import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { PROJECT_ID } from '../../dev/backend/addresses';
import { createAdminClient } from '../../dev/backend/adminClient';
import { createCallers, type CallerName } from '../functions/callers';

export type RulesHarness = Awaited<ReturnType<typeof createRulesHarness>>;

/** Connects each kind of caller to the running emulator, which has loaded firestore.rules. */
export async function createRulesHarness() {
  // The SDK logs each expected denial.
  setLogLevel('silent');
  const admin = createAdminClient();
  const { host, ports } = admin.addresses;
  const environment = await initializeTestEnvironment({
    projectId: PROJECT_ID,
    firestore: { host, port: ports.firestore },
  });
  const callers = await createCallers(admin.firestore);
  const databases = Object.fromEntries(
    Object.entries(callers).map(([name, caller]) => {
      const context = caller
        ? environment.authenticatedContext(caller.userId, {
            orgId: caller.orgId,
            role: caller.role,
          })
        : environment.unauthenticatedContext();
      return [name, context.firestore()];
    }),
  );

  return {
    callers,
    orgId: callers.owner.orgId,
    /** Bypasses the rules. */
    serverDatabase: admin.firestore,
    getDatabase: (name: CallerName) => databases[name],
    async close() {
      await environment.cleanup();
      await admin.close();
    },
  };
}
