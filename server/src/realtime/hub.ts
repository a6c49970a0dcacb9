// Hands committed changes to this node's sockets. They come in commit order, so a removed member
// has left the room before any later message is sent to it.
import type { Server, Socket } from 'socket.io';
import type { Member } from '../accounts/sessions';
import type { Change } from './changes';
import type { LiveEvent, Outlet } from './outlet';

export interface SocketData {
  member: Member;
  sessionId: string;
  conversationIds: string[];
  /** `Hub.accessChanges` before this socket's session and conversations were read. */
  accessChanges: number;
}
type Events = Record<string, (...args: unknown[]) => void>;
export type MemberServer = Server<Events, Events, Events, SocketData>;
export type MemberSocket = Socket<Events, Events, Events, SocketData>;

export interface Hub {
  deliver(changes: Change[]): void;
  /** Counts joins, removals and sign-outs. */
  accessChanges(): number;
  /** False if the member's access changed while it was being read; they must connect again. */
  admit(socket: MemberSocket): boolean;
  isConnected(userId: string): boolean;
}

// Each member that is told to sync costs the node a few milliseconds.
const SPREAD_MS_PER_SOCKET = 4;

/** A conversation's room has its id. Callers choose those ids, so a member's room must differ. */
const roomOf = (userId: string): string => `member ${userId}`;

export function createHub(io: MemberServer, outlet: Outlet): Hub {
  const { rooms } = io.sockets.adapter;
  const lastAccessChange = new Map<string, number>();
  let accessChanges = 0;

  function socketsIn(roomIds: string[]): MemberSocket[] {
    const sockets: MemberSocket[] = [];
    for (const roomId of new Set(roomIds)) {
      for (const socketId of rooms.get(roomId) ?? []) {
        const socket = io.sockets.sockets.get(socketId);
        if (socket) sockets.push(socket);
      }
    }
    return sockets;
  }

  const socketsOf = (userIds: string[]): MemberSocket[] => socketsIn(userIds.map(roomOf));

  function askToSync(sockets: MemberSocket[], conversationId: string, revision: number): void {
    const spreadMs = sockets.length * SPREAD_MS_PER_SOCKET;
    outlet.send(sockets, [['conversation:changed', { conversationId, revision, spreadMs }]]);
  }

  function noteAccessChange(userIds: string[]): MemberSocket[] {
    accessChanges += 1;
    for (const userId of userIds) lastAccessChange.set(userId, accessChanges);
    return socketsOf(userIds);
  }

  function apply(change: Exclude<Change, { type: 'message' }>): void {
    switch (change.type) {
      case 'toUsers':
        return outlet.send(socketsOf(change.userIds), [[change.event, change.payload]]);
      case 'changed': {
        const { userIds, conversationId, revision } = change;
        const sockets = userIds ? socketsOf(userIds) : socketsIn([conversationId]);
        return askToSync(sockets, conversationId, revision);
      }
      case 'joined': {
        const sockets = noteAccessChange(change.userIds);
        for (const socket of sockets) void socket.join(change.conversationId);
        return askToSync(sockets, change.conversationId, change.revision);
      }
      case 'left': {
        const { userIds, conversationId, revision } = change;
        const sockets = noteAccessChange(userIds);
        for (const socket of sockets) void socket.leave(conversationId);
        return outlet.send(sockets, [['conversation:removed', { conversationId, revision }]]);
      }
      case 'signedOut':
        return noteAccessChange([change.userId])
          .filter(socket => !change.sessionId || change.sessionId === socket.data.sessionId)
          .forEach(socket => socket.disconnect(true));
      case 'missed':
        return io.sockets.sockets.forEach(socket => socket.conn.close());
    }
  }

  function deliver(changes: Change[]): void {
    // A run of messages goes out together, conversation by conversation.
    const run = new Map<string, LiveEvent[]>();
    const endRun = (): void => {
      for (const [conversationId, events] of run) outlet.send(socketsIn([conversationId]), events);
      run.clear();
    };
    for (const change of changes) {
      if (change.type === 'message') {
        const { event, message } = change;
        const events = run.get(message.conversationId) ?? [];
        events.push([event, message]);
        run.set(message.conversationId, events);
      } else {
        endRun();
        apply(change);
      }
    }
    endRun();
  }

  return {
    deliver,
    accessChanges: () => accessChanges,
    admit(socket) {
      const { member, conversationIds } = socket.data;
      if ((lastAccessChange.get(member.id) ?? 0) > socket.data.accessChanges) return false;
      void socket.join([roomOf(member.id), ...conversationIds.splice(0)]);
      return true;
    },
    isConnected: userId => rooms.has(roomOf(userId)),
  };
}
