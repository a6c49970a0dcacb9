#!/usr/bin/env node
import { Command } from 'commander';
import manifest from '../../../package.json' with { type: 'json' };
import { Refusal } from '../http/refusal';
import { OperatorError } from '../settings';
import { backupCommand } from './backup';
import { rosterCommand } from './roster';
import { schoolCommand } from './school';
import { demoCommand } from './demo';
import { serveCommand } from './serve';

const program = new Command('campus')
  .description('Runs and looks after a campus server. Settings come from the environment.')
  .version(manifest.version)
  .addCommand(demoCommand)
  .addCommand(serveCommand)
  .addCommand(schoolCommand)
  .addCommand(rosterCommand)
  .addCommand(backupCommand);

try {
  await program.parseAsync();
} catch (error) {
  // An error with a code comes from the system or the database, and its message names the cause.
  const { message, code } = error as NodeJS.ErrnoException;
  const isExpected = error instanceof OperatorError || error instanceof Refusal || code;
  console.error(isExpected ? `campus: ${message || code}` : error);
  process.exit(1);
}
