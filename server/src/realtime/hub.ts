// Hands committed changes to this node's sockets. They come in commit order, so a removed member
// has left the room before any later message is sent to it.
import type { Server, Socket } from 'socket.io';
import type { Member } from '../accounts/sessions';
import type { Change } from './changes';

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

/** A member's room has their id, and a conversation's has its id. */
export function createHub(io: MemberServer): Hub {
  const { rooms } = io.sockets.adapter;
  const lastAccessChange = new Map<string, number>();
  let accessChanges = 0;

  const socketsOf = (userId: string): MemberSocket[] =>
    [...(rooms.get(userId) ?? [])].flatMap(id => io.sockets.sockets.get(id) ?? []);

  function emit(targets: string[], event: string, payload: unknown): void {
    // Socket.IO reads an empty list of rooms as everyone.
    if (targets.length) io.to(targets).emit(event, payload);
  }

  function askToSync(targets: string[], conversationId: string, revision: number): void {
    const sockets = targets.reduce((sum, room) => sum + (rooms.get(room)?.size ?? 0), 0);
    const spreadMs = sockets * SPREAD_MS_PER_SOCKET;
    emit(targets, 'conversation:changed', { conversationId, revision, spreadMs });
  }

  function changeAccess(userIds: string[], apply: (socket: MemberSocket) => unknown): void {
    accessChanges += 1;
    for (const userId of userIds) {
      lastAccessChange.set(userId, accessChanges);
      socketsOf(userId).forEach(apply);
    }
  }

  function deliver(change: Change): void {
    switch (change.type) {
      case 'message':
        return emit([change.message.conversationId], change.event, change.message);
      case 'toUsers':
        return emit(change.userIds, change.event, change.payload);
      case 'changed':
        return askToSync(
          change.userIds ?? [change.conversationId],
          change.conversationId,
          change.revision
        );
      case 'joined':
        changeAccess(change.userIds, socket => socket.join(change.conversationId));
        return askToSync(change.userIds, change.conversationId, change.revision);
      case 'left': {
        const { userIds, conversationId, revision } = change;
        changeAccess(userIds, socket => socket.leave(conversationId));
        return emit(userIds, 'conversation:removed', { conversationId, revision });
      }
      case 'signedOut':
        return changeAccess([change.userId], socket => {
          if (!change.sessionId || change.sessionId === socket.data.sessionId)
            socket.disconnect(true);
        });
      case 'missed':
        return io.sockets.sockets.forEach(socket => socket.conn.close());
    }
  }

  return {
    deliver: changes => changes.forEach(deliver),
    accessChanges: () => accessChanges,
    admit(socket) {
      const { member, conversationIds } = socket.data;
      if ((lastAccessChange.get(member.id) ?? 0) > socket.data.accessChanges) return false;
      void socket.join([member.id, ...conversationIds.splice(0)]);
      return true;
    },
    isConnected: userId => rooms.has(userId),
  };
}
