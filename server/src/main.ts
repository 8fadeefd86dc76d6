#!/usr/bin/env node
import {Command} from 'commander';
import {reportFailure, stopOnSignal} from './lib/lifecycle';
import {addOperatorCommands} from './operator/commandLine';
import {readSettings} from './settings';
import {commands} from './subjects';

const program = new Command('vms').description(
  'Vehicle Maintenance Savings: the server and its back office',
);

program
  .command('serve')
  .description('Run the API and the browser preview')
  .action(async () => {
    // Loaded late, so that operator commands start without the web server.
    const {serve} = await import('./serve');
    const server = await serve(readSettings(process.env));
    stopOnSignal(server);
    const money = server.services.isTestMoney ? 'test money' : 'live money';
    console.log(
      `Vehicle Maintenance Savings is running at ${server.url} (${money})`,
    );
  });

addOperatorCommands(program, commands);

await program.parseAsync().catch(reportFailure);
