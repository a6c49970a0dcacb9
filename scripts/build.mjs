import { buildServer, buildWeb } from './build-steps.mjs';

await buildServer();
buildWeb();
