import type { Context } from '../context';
import type { Serve } from '../http/api';

export function serveGroups(_serve: Serve, _ctx: Context): void {}
