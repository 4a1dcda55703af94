import * as fc from 'fast-check';
import { createMemoryStorage } from '@/test/fakes/memory-storage';
import { buildLibrary, greetingLibrary } from '@/test/helpers/build-library';
import { openStore } from '@/test/helpers/open-store';
import * as inputs from '../inputs/input.rules';
import * as jobs from '../jobs/job.rules';
import { editSession, openJobs } from '../jobs/session';
import { nameKey } from '../library/names';
import * as platforms from '../platforms/platform.rules';
import * as scripts from '../scripts/script.rules';
import { addStarterSet } from '../starter-set/starter-set.rules';
import * as workflows from '../workflows/workflow.rules';

/** Every edit that the screens can make, aimed at whichever records `n` and `m` pick. */
function editsOf(library, { n, m, text }) {
  const pick = (records, index = n) => records[index % records.length]?.id ?? 'gone';
  const platform = pick(library.platforms, m % 3);
  const [input, script, item] = [library.inputs, library.scripts, library.workflowItems].map(
    (records) => pick(records),
  );
  const section = pick(library.workflowItems.filter(({ kind }) => kind === 'section'));
  const inputDraft = { placeholder: text, defaultValue: text, choices: `${text}\n${n}` };
  const scriptDraft = { buttonTitle: text, content: `{${text}}`.repeat(m % 400) };
  const inSession = (edit) => () => editSession(library, platform, edit);
  return {
    addPlatform: () => platforms.addPlatform(library, text),
    renamePlatform: () => platforms.renamePlatform(library, platform, text),
    duplicatePlatform: () => platforms.duplicatePlatform(library, platform),
    activatePlatform: () => platforms.activatePlatform(library, platform),
    deletePlatform: () => platforms.deletePlatform(library, platform),
    addInput: () => inputs.addInput(library, inputDraft),
    updateInput: () => inputs.updateInput(library, input, inputDraft),
    setDefault: () => inputs.setDefaultValue(library, input, text),
    deleteInput: () => inputs.deleteInput(library, input),
    addScript: () => scripts.addScript(library, scriptDraft),
    updateScript: () => scripts.updateScript(library, script, scriptDraft),
    deleteScript: () => scripts.deleteScript(library, script),
    addSection: () => workflows.addSection(library, platform, text),
    renameSection: () => workflows.renameSection(library, section, text),
    addInputItem: () => workflows.addInputItem(library, platform, input),
    addScriptItem: () => workflows.addScriptItem(library, platform, script),
    moveItem: () => workflows.moveItem(library, item, (m % 21) - 10),
    removeItem: () => workflows.removeItem(library, item),
    restore: () => addStarterSet(library),
    type: inSession((session) =>
      input === 'gone' ? session : jobs.setValue(session, input, text),
    ),
    tick: inSession((session) => jobs.tickScript(session, pick(openJobs(session)), script)),
    switchJob: inSession((session) => jobs.switchJob(session, pick(openJobs(session)))),
    finishJob: inSession((session) => jobs.finishJob(session, pick(openJobs(session)))),
    addJob: inSession(jobs.addJob),
    startFresh: inSession(jobs.startFresh),
    clear: inSession(jobs.clearJobs),
    toggle: inSession(jobs.toggleScripts),
  };
}

const anyStep = fc.record({
  edit: fc.constantFrom(...Object.keys(editsOf(greetingLibrary(), { n: 0, m: 0, text: '' }))),
  n: fc.nat(999),
  m: fc.nat(999),
  text: fc.oneof(
    fc.constantFrom(
      'pool',
      ' POOL ',
      'n1',
      'Customer name',
      '',
      'é'.repeat(30),
      'x'.repeat(40),
      'x'.repeat(41),
    ),
    fc.stringMatching(/^[a-c ]{1,6}$/),
    fc.string({ unit: 'grapheme' }),
  ),
  writeFails: fc.nat(9).map((roll) => roll === 5),
});

const hasRepeats = (list) => new Set(list).size < list.length;
const isOutside = (text, max) => text.trim() === '' || [...text].length > max;

function faultsOf(library) {
  const idsOf = (records) => new Set(records.map(({ id }) => id));
  const ids = {
    platform: idsOf(library.platforms),
    input: idsOf(library.inputs),
    script: idsOf(library.scripts),
  };
  const items = library.workflowItems;
  const lists = [...ids.platform].map((id) => items.filter((item) => item.platformId === id));
  const checks = {
    'positions are not 0..n-1': lists.some((list) =>
      list
        .map((item) => item.position)
        .sort((a, b) => a - b)
        .some((position, index) => position !== index),
    ),
    'an item points at nothing': items.some(
      ({ platformId, kind, refId }) =>
        !ids.platform.has(platformId) || (kind !== 'section' && !ids[kind].has(refId)),
    ),
    'an item id is used twice': hasRepeats(items.map(({ id }) => id)),
    'an input is twice in a workflow': lists.some((list) =>
      hasRepeats(list.filter(({ kind }) => kind === 'input').map(({ refId }) => refId)),
    ),
    'a name is used twice':
      hasRepeats(library.platforms.map(({ name }) => nameKey(name))) ||
      hasRepeats(library.inputs.map(({ placeholder }) => nameKey(placeholder))),
    'a text is empty or too long':
      library.platforms.some(({ name }) => isOutside(name, 40)) ||
      library.inputs.some(({ placeholder }) => isOutside(placeholder, 30)) ||
      library.scripts.some(
        ({ buttonTitle, content }) => isOutside(buttonTitle, 40) || isOutside(content, 2000),
      ) ||
      items.some(({ kind, sectionTitle }) => kind === 'section' && isOutside(sectionTitle, 30)),
    'a count is past its limit':
      ids.platform.size > 50 ||
      ids.input.size > 200 ||
      ids.script.size > 500 ||
      lists.some((list) => list.length > 300) ||
      library.session.some((session) => openJobs(session).length > 4),
    'a value outlived its platform or input': library.session.some(
      (session) =>
        !ids.platform.has(session.platformId) ||
        openJobs(session).some((job) => Object.keys(job.values).some((id) => !ids.input.has(id))),
    ),
    'the active platform is wrong':
      ids.platform.size > 0
        ? !ids.platform.has(library.meta.activePlatformId)
        : library.meta.activePlatformId !== null,
  };
  return Object.keys(checks).filter((fault) => checks[fault]);
}

function oneBelowEveryLimit() {
  const many = (length, entry) => Array.from({ length }, (_, index) => entry(`N${index}`, index));
  const library = buildLibrary([
    ...many(199, (input, index) => ({ input, inWorkflow: index < 99 })),
    ...many(499, (script, index) => ({ script, inWorkflow: index < 200 })),
  ]);
  return many(48, (name) => name).reduce(platforms.addPlatform, library);
}

test.each([
  ['a small library', greetingLibrary, 60],
  ['a library one below every limit', oneBelowEveryLimit, 6],
])('any sequence of edits keeps %s sound, and it loads back equal', async (_, start, numRuns) => {
  await fc.assert(
    fc.asyncProperty(fc.array(anyStep, { minLength: 40, maxLength: 60 }), async (steps) => {
      const { storage, save, library } = await openStore(createMemoryStorage(start()));
      for (const step of steps) {
        const before = JSON.stringify(library());
        storage.failNextWrite(step.writeFails ? 1 : 0);
        const { saved } = await save((current) => editsOf(current, step)[step.edit]());
        const after = JSON.stringify(library());

        expect(saved || after === before).toBe(true);
        expect(faultsOf(library())).toEqual([]);
        expect(JSON.stringify((await openStore(storage)).library())).toBe(after);
      }
    }),
    { numRuns },
  );
});
