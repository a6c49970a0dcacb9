// What each member should see, worked out message by message from what people did. It shares no
// code with the engine or the server, and takes only the order of messages from the server.
export interface Said {
  text: string;
  room: string;
  sender: string;
  fromStaff: boolean;
  tracked: boolean;
  pinned: boolean;
  everPinned: boolean;
  deleted: boolean;
  discarded: boolean;
  seenBy: Set<string>;
  keptBy: Set<string>;
  dismissedBy: Set<string>;
}

interface Seat {
  joinedAt: number;
  position: number;
  muted: boolean;
}

export interface Room {
  id: string;
  isChannel: boolean;
  manager?: string;
  seats: Map<string, Seat>;
}

export function expectedView(room: Room, userId: string, inOrder: Said[]) {
  const { joinedAt, position, muted } = room.seats.get(userId)!;
  const counts = { red: 0, grey: 0, amber: 0 };
  const shelf: string[] = [];

  inOrder.forEach((said, index) => {
    if (said.deleted || said.discarded) return;
    const number = index + 1;
    const looked = said.sender === userId || said.seenBy.has(userId);
    const readPast = number <= position;
    let waiting = false;
    if (said.tracked) {
      waiting = !looked && (said.fromStaff || !muted);
      if (!looked) counts[waiting ? 'amber' : 'grey'] += 1;
    } else if (room.isChannel) {
      if (!looked && !readPast) counts.amber += 1;
    } else if (said.sender !== userId && !readPast) {
      counts[muted ? 'grey' : 'red'] += 1;
    }
    const seen = looked || (!said.tracked && readPast && number > joinedAt);
    if (waiting || said.keptBy.has(userId) || (said.pinned && !said.dismissedBy.has(userId))) {
      shelf.push(`${said.text} ${seen ? 'seen' : 'unseen'}`);
    }
  });
  return { counts, shelf: shelf.sort() };
}
