import { Command } from 'commander';
import { databaseKind } from '../demo/database-kind';
import { OperatorError, readSettings } from '../settings';
import { openExisting } from './existing-data';
import { runServer } from './run-server';

export const serveCommand = new Command('serve')
  .description('run a real deployment (needs SMTP_URL)')
  .action(async () => {
    const settings = readSettings(process.env);
    if (!settings.SMTP_URL) {
      throw new OperatorError(
        'Set SMTP_URL, such as smtps://user:password@mail.school.edu: members verify by e-mail.'
      );
    }
    const ctx = await openExisting(settings);
    if ((await databaseKind(ctx.db)) === 'demo') {
      throw new OperatorError(
        `${settings.DATA_DIR} holds the demo. Set DATA_DIR to another folder.`
      );
    }
    ctx.log.info(`Listening on ${await runServer(ctx)}`);
  });
