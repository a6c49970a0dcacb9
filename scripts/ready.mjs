// Makes a fresh clone ready to run.
import { installIfMissing } from './run.mjs';

installIfMissing();
await import('./build.mjs');
