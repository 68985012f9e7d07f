import type { Organisation, Profile, Role } from '@kerbline/contract';
import { v5 as uuidV5 } from 'uuid';

export type MemberName = 'driver' | 'worker' | 'admin';

export interface SeedOrganisation extends Omit<Organisation, 'orgId'> {
  members: Record<MemberName, Profile>;
}

/** Receives a code, but belongs to no organisation. */
export const UNLINKED_EMAIL = 'visitor@example.test';

const ALDERFORD = {
  name: 'Town of Alderford',
  kind: 'municipality',
  displayNames: {
    driver: 'Dana Brooks',
    worker: 'Walter Okafor',
    admin: 'Amira Haddad',
  },
} as const;

const WESTMOOR = {
  name: 'Westmoor County',
  kind: 'county',
  displayNames: {
    driver: 'Diego Marsh',
    worker: 'Wanda Lindqvist',
    admin: 'Arthur Chen',
  },
} as const;

/** All ids and addresses derive from `slug`, so each `slug` gives a separate organisation. */
export function buildSeedOrganisation(
  slug: string,
  { name, kind, displayNames }: typeof ALDERFORD | typeof WESTMOOR = ALDERFORD,
): SeedOrganisation {
  const id = uuidV5(`${slug}.test`, uuidV5.DNS);
  const buildMember = (member: MemberName, role: Role): Profile => ({
    userId: uuidV5(member, id),
    email: `${member}@${slug}.test`,
    displayName: displayNames[member],
    role,
    orgId: id,
    organisationName: name,
    organisationKind: kind,
  });
  return {
    id,
    name,
    kind,
    members: {
      driver: buildMember('driver', 'field'),
      worker: buildMember('worker', 'field'),
      admin: buildMember('admin', 'admin'),
    },
  };
}

export const SEED_ORGANISATIONS = [
  buildSeedOrganisation('alderford', ALDERFORD),
  buildSeedOrganisation('westmoor', WESTMOOR),
];
