import type { KeyValueStorage } from '@/src/infrastructure/storage/storage.types';
import type { Schedule, StorageFaults } from '../fakes/storage-faults';

type State = Record<string, string | null>;

export interface Story {
  stored: Record<string, string>;
  /** Each is one `multiSet`, or one `remove` where its only value is null. */
  changes: State[];
}

interface Subject {
  createDevice(): { faults: StorageFaults; launch(): KeyValueStorage };
  wrap(backEnd: KeyValueStorage): KeyValueStorage;
}

function save(storage: KeyValueStorage, change: State) {
  const entries = Object.entries(change);
  const [key, value] = entries[0];
  return value === null ? storage.remove(key) : storage.multiSet(entries);
}

/** Plays a story under one schedule, and checks the running app and a new launch after each save. */
async function play({ createDevice, wrap }: Subject, story: Story, schedule: Schedule) {
  const keys = Object.keys(Object.assign({}, story.stored, ...story.changes));
  const holds = async (storage: KeyValueStorage, state: State) => {
    const values = await Promise.all(keys.map((key) => storage.get(key)));
    return keys.every((key, index) => values[index] === (state[key] ?? null));
  };

  const device = createDevice();
  if (Object.keys(story.stored).length > 0) await save(wrap(device.launch()), story.stored);
  device.faults.follow(schedule);
  const end = (problem?: string) => ({ problem, steps: device.faults.steps });

  let app = wrap(device.launch());
  let state: State = story.stored;
  for (const change of story.changes) {
    const changed = { ...state, ...change };
    const saved = await save(app, change).then(
      () => true,
      () => false,
    );
    if (device.faults.killed) {
      app = wrap(device.launch());
      if (await holds(app, state)) continue;
      if (!(await holds(app, changed))) return end('a kill left a mixed state');
      state = changed;
    } else {
      if (saved) state = changed;
      const whole = (await holds(app, state)) && (await holds(wrap(device.launch()), state));
      if (!whole) return end(saved ? 'a saved change was lost' : 'a rejected change left a trace');
    }
  }
  return end();
}

/** Plays each story with every choice of up to `maxFaults` failures and kills among its steps. */
export async function exploreFaults(subject: Subject, stories: Story[], maxFaults: number) {
  /** The first example found of each kind of problem. */
  const problems: Record<string, { story: number; schedule: Schedule }> = {};
  let schedules = 0;

  async function explore(story: number, schedule: Schedule, firstFreeStep: number) {
    const { problem, steps } = await play(subject, stories[story], schedule);
    schedules += 1;
    if (problem) problems[problem] ??= { story, schedule };
    if (problem || Object.keys(schedule).length === maxFaults) return;
    for (let step = firstFreeStep; step < steps; step += 1) {
      await explore(story, { ...schedule, [step]: 'fail' }, step + 1);
      await explore(story, { ...schedule, [step]: 'kill' }, step + 1);
    }
  }

  for (const story of stories.keys()) await explore(story, {}, 0);
  return { schedules, problems };
}
