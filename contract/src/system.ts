import * as z from 'zod';
import { route } from './http';

export const systemRoutes = {
  health: route({
    method: 'GET',
    path: '/health',
    summary: 'Answers 200 while the server can reach its database.',
    access: 'public',
    reply: z.object({ status: z.literal('ok') }),
  }),
  openApi: route({
    method: 'GET',
    path: '/openapi.json',
    summary: 'This document.',
    access: 'public',
    reply: z.unknown(),
  }),
};
