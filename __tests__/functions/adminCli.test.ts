import { getAuth } from 'firebase-admin/auth';
import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { createAdminClient } from '../../dev/backend/adminClient';
import {
  createTestOrganisation,
  type TestOrganisation,
} from '../../dev/backend/testOrganisation';
import { createProgram } from '../../functions/src/admin/createProgram';

const admin = createAdminClient();
const { firestore } = admin;
const auth = getAuth(admin.app);
let organisation: TestOrganisation;

beforeEach(async () => {
  organisation = await createTestOrganisation(firestore);
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => admin.close());

/** Returns the printed result. */
async function runCommand(...commandArguments: string[]) {
  const printResult = jest.fn();
  await createProgram({
    connect: () => ({ firestore, auth }),
    printResult,
  }).parseAsync(commandArguments, { from: 'user' });
  return printResult.mock.lastCall[0];
}

function addUser(email: string, orgId = organisation.orgId) {
  return runCommand(
    'add-user',
    '--organisation',
    orgId,
    '--email',
    email,
    '--name',
    'Jörg Müller',
  );
}

async function readDocument(path: string) {
  return (await firestore.doc(path).get()).data();
}

describe('create-organisation', () => {
  test('stores the organisation under the printed id', async () => {
    const { id } = await runCommand(
      'create-organisation',
      '--name',
      'Landkreis Süd',
      '--kind',
      'county',
    );
    expect(await readDocument(`organisations/${id}`)).toEqual({
      id,
      orgId: id,
      name: 'Landkreis Süd',
      kind: 'county',
    });
  });

  test('refuses an id that is taken', async () => {
    await expect(
      runCommand(
        'create-organisation',
        '--name',
        'Other',
        '--id',
        organisation.orgId,
      ),
    ).rejects.toThrow('already exists');
  });
});

describe('add-user', () => {
  test('stores a field member under the normalized address', async () => {
    const { orgId } = organisation;
    const { id } = await addUser(` Joerg@${orgId}.TEST`);
    expect(await readDocument(`users/${id}`)).toEqual({
      id,
      orgId,
      email: `joerg@${orgId}.test`,
      displayName: 'Jörg Müller',
      role: 'field',
      isDisabled: false,
    });
  });

  test('refuses an unknown organisation', async () => {
    await expect(
      addUser(`${randomUUID()}@example.test`, 'nowhere'),
    ).rejects.toThrow('organisation nowhere does not exist');
  });

  test("refuses an active member's address", async () => {
    await expect(addUser(organisation.admin.email)).rejects.toThrow(
      'is already a member',
    );
  });

  test('enables a disabled member under the same id', async () => {
    const { email, userId } = organisation.owner;
    await runCommand('disable-user', '--email', email);
    await addUser(email);
    expect(await readDocument(`users/${userId}`)).toMatchObject({
      isDisabled: false,
    });
  });
});

describe.each([
  ['set-role', ['--role', 'admin'], { role: 'admin' }],
  ['disable-user', [], { isDisabled: true }],
])('%s', (command, options, expectedChange) => {
  test('changes a member who has never signed in', async () => {
    await runCommand(command, '--email', organisation.owner.email, ...options);
    expect(
      await readDocument(`users/${organisation.owner.userId}`),
    ).toMatchObject(expectedChange);
  });

  test('revokes the refresh tokens of a member who has signed in', async () => {
    await auth.createUser({ uid: organisation.owner.userId });
    const revokeRefreshTokens = jest.spyOn(auth, 'revokeRefreshTokens');
    await runCommand(command, '--email', organisation.owner.email, ...options);
    expect(revokeRefreshTokens).toHaveBeenCalledWith(organisation.owner.userId);
  });

  test('refuses an unknown address', async () => {
    await expect(
      runCommand(command, '--email', 'nobody@example.test', ...options),
    ).rejects.toThrow('no user has the address nobody@example.test');
  });
});

describe('as a process', () => {
  function spawnCli(...commandArguments: string[]) {
    return spawnSync(
      process.execPath,
      ['--import', 'tsx', 'functions/src/admin/cli.ts', ...commandArguments],
      {
        encoding: 'utf8',
        env: process.env,
      },
    );
  }

  test('prints its result as JSON', () => {
    const { stdout } = spawnCli(
      'disable-user',
      '--email',
      organisation.owner.email,
    );
    expect(JSON.parse(stdout)).toMatchObject({
      id: organisation.owner.userId,
      isDisabled: true,
    });
  });

  test('names an invalid option and exits with code 1', () => {
    expect(spawnCli('disable-user', '--email', 'no-domain')).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/^error: email: Invalid email address$/m),
    });
  });
});
