import type { Context } from '../context';
import type { Serve } from '../http/api';

export function serveServices(_serve: Serve, _ctx: Context): void {}
