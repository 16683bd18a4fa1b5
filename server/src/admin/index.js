import { Option, program } from 'commander';
import { PLANS, TIERS } from '#protocol/organisations.js';
import { loadAdminConfig } from '../config.js';
import { runEntryPoint } from '../platform/startup.js';
import {
  addOrganisationMember,
  createOrganisation,
  grantOperator,
  setFlag,
  setTier,
} from './commands.js';
import { configureSso } from './configureSso.js';
import { createChoiceParser, parseDomainsOption, parseEmailOption } from './optionParsers.js';
import { runCommand } from './runCommand.js';

const EMAIL_OPTION = ['--email <address>', "the user's email address", parseEmailOption];
const TIER_OPTION = ['--tier <tier>', TIERS.join(', '), createChoiceParser(TIERS)];
const ORGANISATION_OPTION = ['--organisation <name>', "the organisation's name"];

async function printResult(command, options) {
  console.log(await runCommand(loadAdminConfig(process.env), command, options));
}

program
  .name('npm run admin --')
  .description('Manage the Rotunda server whose database is at DATABASE_URL.')
  .showSuggestionAfterError(false);

program
  .command('create-organisation')
  .description("create an organisation and its first admin, who gets the plan's tier")
  .requiredOption('--name <name>', "the organisation's name")
  .requiredOption('--plan <plan>', PLANS.join(', '), createChoiceParser(PLANS))
  .requiredOption('--admin-email <address>', "the admin's email address", parseEmailOption)
  .action((options) => printResult(createOrganisation, options));

program
  .command('add-member')
  .description('add a user to an organisation, as its admin if it has none')
  .requiredOption(...ORGANISATION_OPTION)
  .requiredOption(...EMAIL_OPTION)
  .requiredOption(...TIER_OPTION)
  .action((options) => printResult(addOrganisationMember, options));

program
  .command('set-tier')
  .description("set a user's tier, up to their organisation's plan")
  .requiredOption(...EMAIL_OPTION)
  .requiredOption(...TIER_OPTION)
  .action((options) => printResult(setTier, options));

program
  .command('set-flag')
  .description('turn a feature flag on or off')
  .argument('<name>', "the flag's name, such as apartment")
  .argument('<state>', 'on, off', createChoiceParser(['on', 'off']))
  .action((name, state) =>
    printResult(setFlag, { name: name.toLowerCase(), isEnabled: state === 'on' }),
  );

program
  .command('configure-sso')
  .description("replace an organisation's OpenID Connect provider and email domains")
  .requiredOption(...ORGANISATION_OPTION)
  .option('--issuer <url>', "the provider's issuer URL")
  .option('--client-id <id>', 'the client id registered at the provider')
  .addOption(
    new Option('--client-secret <secret>', 'omit for a public client').env('SSO_CLIENT_SECRET'),
  )
  .option(
    '--domains <domains...>',
    'the email domains that must use the provider',
    parseDomainsOption,
  )
  .option('--allow-http', 'accept an http issuer, for a provider on a trusted network')
  .addOption(
    new Option('--disable', 'remove the provider and its domains').conflicts([
      'issuer',
      'clientId',
      'domains',
    ]),
  )
  .action((options) => printResult(configureSso, options));

program
  .command('grant-operator')
  .description('let a user manage the users who have no organisation')
  .requiredOption(...EMAIL_OPTION)
  .action((options) => printResult(grantOperator, options));

await runEntryPoint(() => program.parseAsync());
