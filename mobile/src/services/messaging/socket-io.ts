import { io } from 'socket.io-client';
import type { ChatSocket } from './ports';

/** Websocket only, so that several server nodes need no sticky routing. */
export const openChatSocket = (origin: string, token: string): ChatSocket =>
  io(origin, { auth: { token }, transports: ['websocket'], reconnection: false, forceNew: true });
