import type { Context } from '../context';
import type { Serve } from '../http/api';

export function serveSquare(_serve: Serve, _ctx: Context): void {}
