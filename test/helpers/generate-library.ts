import type {
  InputField,
  Library,
  Platform,
  Script,
  Session,
  WorkflowItem,
} from '../../src/domains/library/library.types';
import { MAX_COUNT, MAX_LENGTH } from '../../src/domains/library/limits';
import { seededText, type Alphabet } from './seeded-text';

export interface LibraryOptions {
  seed?: number;
  alphabet?: Alphabet;
  /** `typical`: one job with a few short values. `full`: every job, value and tick there can be. */
  sessions?: 'empty' | 'typical' | 'full';
  /** `longest`: every name, script, default and list of quick picks is at its limit. */
  texts?: 'typical' | 'longest';
  /** From 1 to 200. */
  inputsPerWorkflow?: number;
}

type Source = ReturnType<typeof seededText> & { longest: boolean };

const TIME = '2026-01-05T09:00:00.000Z';
const SECTION_EVERY = 15;

const times = <T>(count: number, make: (index: number) => T) =>
  Array.from({ length: count }, (_, index) => make(index));

const authored = ({ id }: Source) => ({
  id: id(),
  isSeed: false,
  createdAt: TIME,
  updatedAt: TIME,
});

const lengthUpTo = ({ longest, below }: Source, max: number) => (longest ? max : 8 + below(10));

const makeName = (source: Source, max: number) => source.uniqueName(lengthUpTo(source, max));

function makeInput(source: Source, index: number): InputField {
  const { longest, words } = source;
  const value = () => words(lengthUpTo(source, MAX_LENGTH.value));
  return {
    ...authored(source),
    placeholder: makeName(source, MAX_LENGTH.placeholder),
    defaultValue: longest || index % 4 === 3 ? value() : null,
    ...((longest || index % 5 === 4) && { choices: times(longest ? MAX_COUNT.choices : 3, value) }),
  };
}

/** Script number n uses input number n first, and then two more. */
function makeScript(source: Source, index: number, inputs: InputField[]): Script {
  const { longest, below, pick, words } = source;
  const opening = [inputs[index % inputs.length]!, pick(inputs), pick(inputs)]
    .map((input) => `${words(10 + below(40))} {${input.placeholder}} `)
    .join('');
  const length = MAX_LENGTH.content - (longest ? 0 : 60 + below(20));
  return {
    ...authored(source),
    buttonTitle: makeName(source, MAX_LENGTH.buttonTitle),
    content: opening + words(length - [...opening].length),
  };
}

/** Starts with a section, the first input and the first script, and spreads the inputs evenly. */
function makeWorkflow(source: Source, platform: Platform, inputs: InputField[], scripts: Script[]) {
  const slots = MAX_COUNT.items - Math.ceil(MAX_COUNT.items / SECTION_EVERY);
  let inputCount = 0;
  let scriptCount = 0;
  return times(MAX_COUNT.items, (position): WorkflowItem => {
    const item = { id: source.id(), platformId: platform.id, position };
    if (position % SECTION_EVERY === 0) {
      const sectionTitle = makeName(source, MAX_LENGTH.sectionTitle);
      return { ...item, kind: 'section', refId: null, sectionTitle };
    }
    const inputIsDue = inputCount * slots <= (inputCount + scriptCount) * inputs.length;
    return inputIsDue
      ? { ...item, kind: 'input', refId: inputs[inputCount++]!.id, sectionTitle: null }
      : { ...item, kind: 'script', refId: scripts[scriptCount++]!.id, sectionTitle: null };
  });
}

function makeTypicalSession({ words }: Source, workflow: WorkflowItem[]): Session {
  const filled = workflow.filter((item) => item.kind === 'input').slice(0, 3);
  return {
    platformId: workflow[0]!.platformId,
    showScripts: false,
    values: Object.fromEntries(filled.map((item) => [item.refId, words(12)])),
  };
}

function makeFullSession(source: Source, platform: Platform, library: Library): Session {
  // Writing 40,000 different values would take seconds.
  const values = times(8, () => source.words(MAX_LENGTH.value));
  const job = () => ({
    values: Object.fromEntries(library.inputs.map((input) => [input.id, source.pick(values)])),
    ticks: library.scripts.map((script) => script.id),
    touchedAt: TIME,
  });
  return {
    platformId: platform.id,
    showScripts: false,
    ...job(),
    jobId: source.id(),
    jobPosition: 0,
    otherJobs: times(MAX_COUNT.jobs - 1, () => ({ id: source.id(), ...job() })),
  };
}

/** A valid library with every count at its limit. The same options give the same library. */
export function generateLibrary({
  seed = 1,
  alphabet = 'ascii',
  sessions = 'empty',
  texts = 'typical',
  inputsPerWorkflow = 40,
}: LibraryOptions = {}): Library {
  const source = { ...seededText(seed, alphabet), longest: texts === 'longest' };
  const platforms = times(MAX_COUNT.platforms, () => ({
    ...authored(source),
    name: makeName(source, MAX_LENGTH.platformName),
  }));
  const inputs = times(MAX_COUNT.inputs, (index) => makeInput(source, index));
  const scripts = times(MAX_COUNT.scripts, (index) => makeScript(source, index, inputs));
  const workflows = platforms.map((platform, index) => {
    const ordered = <T>(list: T[]) => [...new Set([list[index]!, ...source.shuffled(list)])];
    const shown = ordered(inputs).slice(0, inputsPerWorkflow);
    return makeWorkflow(source, platform, shown, ordered(scripts));
  });
  const library: Library = {
    platforms,
    inputs,
    scripts,
    workflowItems: workflows.flat(),
    session: [],
    meta: { schemaVersion: 1, seededAt: TIME, activePlatformId: platforms[0]!.id },
  };
  if (sessions === 'typical') {
    library.session = workflows.map((workflow) => makeTypicalSession(source, workflow));
  } else if (sessions === 'full') {
    library.session = platforms.map((platform) => makeFullSession(source, platform, library));
  }
  return library;
}

export function libraryEntries(library: Partial<Library>): [key: string, json: string][] {
  return Object.entries(library).map(([name, value]) => [`tw.v1.${name}`, JSON.stringify(value)]);
}
