import { ORGANISATION_KINDS, ROLES } from '@kerbline/contract';
import { Command, Option } from 'commander';
import {
  addUser,
  createOrganisation,
  disableUser,
  setRole,
  type AdminServices,
} from './members';
import { importRoads } from './roads/importRoads';

export interface ProgramDependencies {
  /** Called only by a command that needs the server. */
  connect(): AdminServices;
  printResult(result: object): void;
}

export function createProgram({
  connect,
  printResult,
}: ProgramDependencies): Command {
  const program = new Command('admin-cli').description(
    'Operator commands for the Firebase project that GOOGLE_CLOUD_PROJECT names. Each prints its result as JSON.',
  );

  program
    .command('create-organisation')
    .description('Create an organisation.')
    .requiredOption('--name <name>', 'name shown in the app')
    .addOption(
      new Option('--kind <kind>', 'kind of authority')
        .choices(ORGANISATION_KINDS)
        .default('municipality'),
    )
    .option('--id <id>', 'id of the organisation (default: a new UUID)')
    .action(async options =>
      printResult(await createOrganisation(connect().firestore, options)),
    );

  program
    .command('add-user')
    .description('Add a member, or enable a disabled one again.')
    .requiredOption('--organisation <id>', 'id of the organisation')
    .requiredOption('--email <address>', 'address that receives sign-in codes')
    .requiredOption('--name <name>', 'name shown to colleagues')
    .addOption(
      new Option('--role <role>', 'role of the member')
        .choices(ROLES)
        .default('field'),
    )
    .action(async ({ organisation, email, name, role }) =>
      printResult(
        await addUser(connect().firestore, {
          orgId: organisation,
          email,
          displayName: name,
          role,
        }),
      ),
    );

  program
    .command('set-role')
    .description("Change a member's role. The member has to sign in again.")
    .requiredOption('--email <address>', "the member's address")
    .addOption(
      new Option('--role <role>', 'new role')
        .choices(ROLES)
        .makeOptionMandatory(),
    )
    .action(async options => printResult(await setRole(connect(), options)));

  program
    .command('disable-user')
    .description("End a member's access at once. Their records stay.")
    .requiredOption('--email <address>', "the member's address")
    .action(async options =>
      printResult(await disableUser(connect(), options)),
    );

  program
    .command('import-roads')
    .description("Replace an organisation's named roads.")
    .argument('<file>', 'GeoJSON file of road centrelines in WGS 84')
    .option('--organisation <id>', 'id of the organisation')
    .option(
      '--name-property <key>',
      'property with the road name, in any case',
      'name',
    )
    .option('--dry-run', 'only validate; needs no server or organisation')
    .action(async (file, options) =>
      printResult(await importRoads(file, options, () => connect().firestore)),
    );

  return program;
}
