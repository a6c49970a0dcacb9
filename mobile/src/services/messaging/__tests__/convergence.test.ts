// CONVERGENCE_RUNS and CONVERGENCE_SEED try more, or other, histories.
import fc from 'fast-check';
import { expect } from 'vitest';
import { test } from './support/campus';
import { until, type Device } from './support/device';
import { expectedView } from './support/model';
import { STEP_WEIGHTS, World, type Step } from './support/world';

const numRuns = Number(process.env.CONVERGENCE_RUNS ?? 10);
const seed = Number(process.env.CONVERGENCE_SEED ?? 1);

const kinds = Object.entries(STEP_WEIGHTS).flatMap(([kind, weight]) => Array(weight).fill(kind));
const step: fc.Arbitrary<Step> = fc.noBias(
  fc.record({
    kind: fc.constantFrom(...kinds),
    device: fc.nat(4),
    room: fc.nat(3),
    pick: fc.nat(999),
  })
);

const viewOf = (device: Device) =>
  Object.fromEntries(
    [...device.state.threads].map(([id, { row, shelf }]) => [
      id,
      {
        counts: row.counts,
        shelf: shelf.map(it => `${it.text} ${it.seen ? 'seen' : 'unseen'}`).sort(),
      },
    ])
  );

async function wholeTimeline(device: Device, id: string) {
  const timeline = await device.open(id);
  while (timeline.getState().hasOlder) await timeline.loadOlder();
  while (timeline.getState().hasNewer) await timeline.loadNewer();
  timeline.close();
  return timeline
    .getState()
    .entries.map(({ message, delivery }) => [message.id, message.body, delivery]);
}

async function check(world: World) {
  // A late recall can follow another device's flush.
  for (const device of [...world.devices, ...world.devices]) await world.heal(device);
  const histories = new Map(
    await Promise.all(world.rooms.map(async room => [room, await world.history(room)] as const))
  );

  for (const [room, history] of histories) {
    for (const { message, said } of history) {
      expect(message.body).toBe(said.deleted || said.discarded ? '' : said.text);
    }
    for (const device of world.devices) {
      const isKept = said => said.device === device && said.room === room.id && !said.discarded;
      const arrived = history.map(({ said }) => said).filter(isKept);
      const sent = [...world.said.values()].filter(isKept);
      expect(arrived.map(said => said.text)).toEqual(sent.map(said => said.text));
    }
  }

  for (const device of world.devices) {
    const mine = [...histories].filter(([room]) => room.seats.has(device.viewer.id));
    const expected = Object.fromEntries(
      mine.map(([room, history]) => [
        room.id,
        expectedView(
          room,
          device.viewer.id,
          history.map(({ said }) => said)
        ),
      ])
    );
    // No sync is asked for here: the engine has to get there by itself.
    await until(() => expect(viewOf(device)).toEqual(expected));
    for (const [room, history] of mine) {
      const messages = history.map(({ message }) => [message.id, message.body, 'sent']);
      await until(async () => expect(await wholeTimeline(device, room.id)).toEqual(messages));
    }
    device.goOffline();
    expect(viewOf(await device.restart())).toEqual(expected);
  }
}

test(
  'whatever happens on the way, every device ends where a simple model says',
  { timeout: numRuns * 30_000 },
  async ({ campus }) => {
    const property = fc.asyncProperty(
      fc.array(step, { minLength: 60, maxLength: 150 }),
      async steps => {
        const world = await World.create(campus);
        try {
          for (const next of steps) await world.take(next);
          await check(world);
        } finally {
          await Promise.all(world.devices.map(device => device.kill()));
        }
      }
    );
    // Real sockets interleave differently each time, so shrinking would only chase noise.
    await fc.assert(property, { numRuns, seed, endOnFailure: true });
  }
);
