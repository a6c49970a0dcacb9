import { Command } from 'commander';
import { openContext } from '../context';
import { databaseKind } from '../demo/database-kind';
import { OperatorError, readSettings } from '../settings';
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
    const ctx = await openContext(settings);
    const kind = await databaseKind(ctx.db);
    if (kind === 'demo') {
      throw new OperatorError(
        `${settings.DATA_DIR} holds the demo. Set DATA_DIR to another folder.`
      );
    }
    if (kind === 'empty') ctx.log.warn('There is no school yet. Add one with "campus school add".');
    ctx.log.info(`Listening on ${await runServer(ctx)}`);
  });
