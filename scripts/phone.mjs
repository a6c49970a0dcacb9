// Starts Expo for a phone on the same network, pointed at the server on this machine.
import { networkInterfaces } from 'node:os';
import { installIfMissing, npm } from './run.mjs';

const local = Object.values(networkInterfaces())
  .flat()
  .find(({ family, internal }) => family === 'IPv4' && !internal);
const serverUrl =
  process.env.EXPO_PUBLIC_SERVER_URL ??
  `http://${local?.address ?? '127.0.0.1'}:${process.env.PORT ?? 3000}`;

installIfMissing();
console.log(`The app will talk to ${serverUrl}. Set EXPO_PUBLIC_SERVER_URL for another server.`);
console.log('To let a phone reach the demo: HOST=0.0.0.0 DEMO_PASSWORD=<your own> npm start');
const args = ['exec', '-w', 'mobile', '--', 'expo', 'start', ...process.argv.slice(2)];
process.exitCode = npm(args, { EXPO_PUBLIC_SERVER_URL: serverUrl, EXPO_NO_TELEMETRY: '1' }) ? 0 : 1;
