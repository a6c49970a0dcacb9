// Four people with five devices, and the steps that the property test puts them through.
import { setImmediate as tick, setTimeout as sleep } from 'node:timers/promises';
import { conversationRoutes } from '@campus/contract/conversations';
import { classroom, deviceOf, expel, join, type TestCampus, type TestMember } from './campus';
import type { Device } from './device';
import type { Room, Said } from './model';

export interface Step {
  kind: keyof typeof STEP_WEIGHTS;
  device: number;
  room: number;
  pick: number;
}

export const STEP_WEIGHTS = {
  send: 10,
  remove: 2,
  discard: 1,
  see: 4,
  markRead: 2,
  pin: 3,
  keep: 2,
  dismiss: 2,
  mute: 1,
  membership: 2,
  toggleNetwork: 3,
  goDeaf: 1,
  crash: 2,
  sync: 1,
  pause: 6,
};

const newSeat = (at = 0) => ({ joinedAt: at, position: at, muted: false });

export class World {
  readonly said = new Map<string, Said & { device: Device }>();
  private readonly byId = new Map<string, Said>();
  /** Devices that may not have heard yet that their owner left and came back. */
  private readonly behind = new Set<Device>();

  private constructor(
    private readonly campus: TestCampus,
    private readonly people: TestMember[],
    readonly devices: Device[],
    readonly rooms: Room[]
  ) {}

  static async create(campus: TestCampus) {
    const { teacher, ann, ben, group, channel } = await classroom(campus);
    const cai = await campus.addMember('Cai');
    const club = await campus.addGroup('Club', ann, [ben, cai], 'custom');
    const direct = await ann.call(conversationRoutes.openDirect, { body: { userId: ben.id } });
    const room = (id: string, manager: TestMember | null, members: TestMember[]): Room => ({
      id,
      isChannel: id === channel,
      manager: manager?.id,
      seats: new Map(members.map(member => [member.id, newSeat()])),
    });
    const people = [teacher, ann, ben, cai];
    return new World(
      campus,
      people,
      await Promise.all([...people, ann].map(member => deviceOf(campus, member))),
      [
        room(group, teacher, [teacher, ann, ben]),
        room(channel, teacher, [teacher, ann, ben]),
        room(club, ann, [ann, ben, cai]),
        room(direct.conversation.id, null, [ann, ben]),
      ]
    );
  }

  /** Gives a device a fresh connection, and waits until the server has all that it did. */
  async heal(device: Device) {
    if (device.network.isLosing || !device.network.up) {
      device.goOffline();
      device.network.lose();
      device.goOnline();
    }
    await device.flushed();
  }

  async take({ kind, pick, ...step }: Step) {
    const room = this.rooms[step.room % this.rooms.length];
    const manager = this.devices.find(({ viewer }) => viewer.id === room.manager);
    const isManagers = kind === 'pin' || (kind === 'send' && (room.isChannel || pick % 3 === 0));
    const device = (isManagers && manager) || this.devices[step.device % this.devices.length];

    if (kind === 'pause') return sleep(pick % 20);
    if (kind === 'toggleNetwork') return device.network.up ? device.goOffline() : this.heal(device);
    if (kind === 'goDeaf') return device.network.lose('*');
    if (kind === 'sync') return void device.actions.syncNow().catch(() => {});
    if (kind === 'membership') return this.changeMembership(room, device.viewer.id);
    if (kind === 'crash') {
      await tick();
      await (pick % 2 ? device.kill() : device.close());
      device.network.lose();
      return device.launch();
    }
    if (room.seats.has(device.viewer.id) && device.state.threads.has(room.id)) {
      await this.act(kind, device, room, pick);
    }
  }

  private async changeMembership(room: Room, userId: string) {
    const member = this.people.find(({ id }) => id === userId)!;
    if (!room.manager || room.manager === userId) return;
    for (const device of this.devices.filter(({ viewer }) => viewer.id === userId)) {
      this.behind.add(device);
      // Whether something in flight beats a removal is anyone's guess, so that goes out first.
      const waiting = [...device.engine.outbox.all(), ...device.engine.changes.all()];
      if (waiting.some(item => item.conversationId === room.id)) await this.heal(device);
    }
    if (room.seats.delete(userId)) return expel(this.campus, room.id, member);
    const lastSeq = await join(this.campus, room.id, member);
    room.seats.set(userId, newSeat(room.isChannel ? 0 : lastSeq));
  }

  private async act(kind: Step['kind'], device: Device, room: Room, pick: number) {
    const { actions, viewer } = device;
    const thread = device.thread(room.id);
    const seat = room.seats.get(viewer.id)!;
    const one = <Item>(items: readonly Item[]): Item | undefined => items[pick % items.length];
    const allowed = (...rights: string[]) =>
      one(thread.messages.filter(it => rights.some(right => actions.rightsFor(it)[right])));
    const saidOf = ({ id }: { id: string }) => this.byId.get(id)!;
    // With two devices setting one thing, either could win.
    const isMainDevice = this.devices.find(it => it.viewer.id === viewer.id) === device;

    if (kind === 'send' && thread.canSend) return this.send(device, room, pick);
    if (kind === 'markRead' && thread.row.canMarkRead) {
      seat.position = Math.max(seat.position, thread.conversation.lastSeq);
      return actions.markRead(room.id);
    }
    if (kind === 'mute' && isMainDevice) {
      seat.muted = !seat.muted;
      return seat.muted ? actions.mute(room.id, 'forever') : actions.unmute(room.id);
    }
    if (kind === 'discard' && thread.unsent.length > 0) {
      const entry = one(thread.unsent)!;
      saidOf(entry).discarded = true;
      actions.discard(entry.id);
      return tick();
    }
    if (kind === 'see') {
      const timeline = await device.open(room.id, one(thread.shelf)?.message.seq);
      const entry = one(timeline.getState().entries.filter(it => it.unseen));
      timeline.close();
      if (!entry) return;
      saidOf(entry).seenBy.add(viewer.id);
      return device.see(room.id, entry.message.seq);
    }
    if (kind === 'dismiss' && isMainDevice && !this.behind.has(device)) {
      const item = one(thread.shelf.filter(it => it.removable));
      if (!item) return;
      saidOf(item.message).keptBy.delete(viewer.id);
      if (item.pinnedUntil) saidOf(item.message).dismissedBy.add(viewer.id);
      return actions.removeFromShelf(item.message);
    }

    const rights = { remove: ['delete'], pin: ['pin', 'unpin'], keep: ['keep', 'unkeep'] }[kind];
    const message = rights && allowed(...rights);
    const said = message && saidOf(message);
    if (!said) return;
    if (kind === 'remove') {
      said.deleted = true;
      actions.deleteMessage(message);
    } else if (kind === 'keep' && isMainDevice) {
      if (!said.keptBy.delete(viewer.id)) said.keptBy.add(viewer.id);
      actions.keepMessage(message, said.keptBy.has(viewer.id));
    } else if (kind === 'pin' && said.pinned) {
      said.pinned = false;
      actions.unpinMessage(message);
    } else if (kind === 'pin' && !said.everPinned) {
      // Once only: a dismissal that races a second pin could apply to either.
      said.pinned = said.everPinned = true;
      actions.pinMessage(message);
    }
  }

  private async send(device: Device, room: Room, pick: number) {
    const { canTrack, canPin } = device.thread(room.id);
    const text = `m${this.said.size + 1}`;
    const [tracked, pinned] = [canTrack && pick % 2 === 0, canPin && pick % 5 === 0];
    const said = {
      ...{ text, tracked, pinned, device },
      ...{ room: room.id, sender: device.viewer.id, fromStaff: device.viewer.role === 'staff' },
      ...{ everPinned: pinned, deleted: false, discarded: false },
      ...{ seenBy: new Set<string>(), keptBy: new Set<string>(), dismissedBy: new Set<string>() },
    };
    this.said.set(text, said);
    await device.actions.send(room.id, { text, tracked, pin: pinned ? {} : undefined });
    this.byId.set(device.engine.outbox.all().find(item => item.body === text)!.id, said);
  }

  /** The server's order, read by someone who is in the room. */
  async history(room: Room) {
    const reader = this.people.find(({ id }) => room.seats.has(id))!;
    const input = { params: { id: room.id }, query: { limit: 200 } };
    const { messages } = await reader.call(conversationRoutes.history, input);
    return messages.map(message => ({ message, said: this.byId.get(message.id)! }));
  }
}
