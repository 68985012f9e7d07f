import type { Organisation } from '@kerbline/contract';
import type { UserDocument } from '../../functions/src/auth/users';
import type { AdminClient } from '../backend/adminClient';
import { renderPhoto } from '../world/frames/renderPhoto';
import { seedInspections } from './inspections';
import { SEED_ORGANISATIONS, type SeedOrganisation } from './organisations';
import { seedRoads } from './roads';
import type { SeedContext } from './seedContext';
import { seedWorkOrders } from './workOrders';

const SEEDERS = {
  roads: seedRoads,
  workOrders: seedWorkOrders,
  inspections: seedInspections,
};

export type SeedPart = keyof typeof SEEDERS;

async function seedMembers({
  firestore,
  organisation,
}: SeedContext): Promise<void> {
  const { id: orgId, name, kind, members } = organisation;
  const batch = firestore.batch();
  const document: Organisation = { id: orgId, orgId, name, kind };
  batch.set(firestore.doc(`organisations/${orgId}`), document);
  for (const { userId, email, displayName, role } of Object.values(members)) {
    const user: UserDocument = {
      id: userId,
      orgId,
      email,
      displayName,
      role,
      isDisabled: false,
    };
    batch.set(firestore.doc(`users/${userId}`), user);
  }
  await batch.commit();
}

/** Writes `organisation`, its members and the sample data named in `parts`. */
export async function seedOrganisation(
  { firestore, objectStore }: AdminClient,
  organisation: SeedOrganisation,
  parts: SeedPart[],
): Promise<void> {
  const context: SeedContext = {
    firestore,
    objectStore,
    organisation,
    nowMs: Date.now(),
    storePhoto: async (key, category) =>
      objectStore.putObject(key, await renderPhoto(category), 'image/jpeg'),
  };
  await seedMembers(context);
  await Promise.all(parts.map(part => SEEDERS[part](context)));
}

/** The first organisation gets all sample data; the second stays empty, as on a customer's first day. */
export async function seedBackend(admin: AdminClient): Promise<void> {
  const [town, county] = SEED_ORGANISATIONS;
  await seedOrganisation(admin, town, ['roads', 'workOrders', 'inspections']);
  await seedOrganisation(admin, county, []);
}
