import { FakeAndroid } from '@/test/fakes/android-storage';
import { FakeBrowser } from '@/test/fakes/browser-storage';
import { FakeIos } from '@/test/fakes/ios-storage';
import { exploreFaults } from '@/test/helpers/explore-faults';
import { protect } from './protect';
import { withJournal } from './with-journal';
import { PIECE_LENGTH, withPieces } from './with-pieces';

const MIXED = 'a kill left a mixed state';
const TRACE = 'a rejected change left a trace';
const LOST = 'a saved change was lost';

// A long value gets a file of its own on iOS, and is split on Android.
const PLOTS = [
  [{}, { a: 'long', b: 'short' }, { a: 'long', b: 'long' }],
  [{}, { a: 'long' }, { a: 'long' }],
  [{ a: 'short', b: 'short' }, { a: 'short', b: 'short' }, { c: 'short' }],
  [{ a: 'short', b: 'long' }, { a: 'long', b: 'long' }, { a: 'long' }],
  [{ a: 'long', b: 'long' }, { a: 'long', b: 'long' }, { b: 'short' }],
  [
    { a: 'long', b: 'short' },
    { a: 'short', b: 'long' },
    { b: 'short', c: 'long' },
  ],
  [{ a: 'long', b: 'long' }, { a: 'short' }, { b: 'long' }],
  [{ a: 'long' }, { backup: 'long', a: 'short' }, { backup: null }],
  [{ a: 'short', b: 'long' }, { a: null }, { b: 'long' }],
];

function storiesWith(longLength) {
  const lengths = { short: 10, long: longLength };
  return PLOTS.map((plot) => {
    const [stored, ...changes] = plot.map((sizes, turn) =>
      Object.fromEntries(
        Object.entries(sizes).map(([key, size]) => [
          key,
          size && `${key}${turn}`.padEnd(lengths[size], String(turn)),
        ]),
      ),
    );
    return { stored, changes };
  });
}

const stories = storiesWith(1025);
// Split values are slow to copy, and the last four plots grow, shrink and remove them.
const splitStories = storiesWith(PIECE_LENGTH + 1).slice(-4);

async function problemsOf(Device, wrap, maxFaults, played = stories) {
  const subject = { createDevice: () => new Device(), wrap };
  return Object.keys((await exploreFaults(subject, played, maxFaults)).problems).sort();
}

test.each([
  ['ios', 3, FakeIos, stories],
  ['web', 3, FakeBrowser, stories],
  ['android', 2, FakeAndroid, [...stories, ...splitStories]],
])('%s keeps every save whole under any %i faults', async (os, maxFaults, Device, played) => {
  const subject = { createDevice: () => new Device(), wrap: (backEnd) => protect(backEnd, os) };
  const { schedules, problems } = await exploreFaults(subject, played, maxFaults);

  expect(problems).toEqual({});
  expect(schedules).toBeGreaterThan(1000);
});

describe('the same checks fail', () => {
  const bare = (backEnd) => backEnd;

  test('on bare iOS', async () => {
    expect(await problemsOf(FakeIos, bare, 1)).toEqual([MIXED, TRACE]);
  });

  test('in a bare browser', async () => {
    expect(await problemsOf(FakeBrowser, bare, 1)).toEqual([MIXED, TRACE]);
  });

  test('on bare iOS even when a change has only one key', async () => {
    const shrinking = { stored: { a: 'long'.repeat(300) }, changes: [{ a: 'short' }] };
    expect(await problemsOf(FakeIos, bare, 1, [shrinking])).toEqual([MIXED, TRACE]);
  });

  test('on iOS with the journal but no manifest guard', async () => {
    const journalOnly = (backEnd) => withJournal(backEnd, { oneKeyIsAtomic: false });
    expect(await problemsOf(FakeIos, journalOnly, 2)).toEqual([LOST]);
  });

  test('when a failed write is reported as saved', async () => {
    const silent = (backEnd) => ({
      ...backEnd,
      multiSet: (entries) => backEnd.multiSet(entries).catch(() => undefined),
    });
    expect(await problemsOf(FakeAndroid, silent, 1)).toEqual([LOST]);
  });

  test('on Android when the pieces do not share a transaction', async () => {
    const rowByRow = (backEnd) =>
      withPieces({
        ...backEnd,
        async multiSet(rows) {
          for (const row of rows) await backEnd.multiSet([row]);
        },
      });
    expect(await problemsOf(FakeAndroid, rowByRow, 1, splitStories)).toEqual([MIXED, TRACE]);
  });
});
