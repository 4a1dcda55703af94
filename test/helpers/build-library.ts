import type { Library } from '../../src/domains/library/library.types';

const TIME = '2026-01-05T09:00:00.000Z';
const authored = (id: string) => ({ id, isSeed: false, createdAt: TIME, updatedAt: TIME });

type Entry =
  | { section: string }
  | { input: string; defaultValue?: string; choices?: string[]; inWorkflow?: boolean }
  | { script: string; content?: string; inWorkflow?: boolean };

/** One platform, "Pool", with the entries as its workflow. A record's id is its name. */
export function buildLibrary(entries: Entry[]): Library {
  const library: Library = {
    platforms: [{ ...authored('Pool'), name: 'Pool' }],
    inputs: [],
    scripts: [],
    workflowItems: [],
    session: [],
    meta: { schemaVersion: 1, seededAt: TIME, activePlatformId: 'Pool' },
  };
  const place = (kind, refId, sectionTitle = null) => {
    const position = library.workflowItems.length;
    library.workflowItems.push({
      id: `item ${position}`,
      platformId: 'Pool',
      kind,
      refId,
      sectionTitle,
      position,
    });
  };

  for (const entry of entries) {
    if ('section' in entry) {
      place('section', null, entry.section);
    } else if ('input' in entry) {
      const { input, inWorkflow = true, ...fields } = entry;
      library.inputs.push({
        ...authored(input),
        placeholder: input,
        defaultValue: null,
        ...fields,
      });
      if (inWorkflow) place('input', input);
    } else {
      const { script, content = `${script} text`, inWorkflow = true } = entry;
      library.scripts.push({ ...authored(script), buttonTitle: script, content });
      if (inWorkflow) place('script', script);
    }
  }
  return library;
}

export const greetingLibrary = () =>
  buildLibrary([{ input: 'Customer Name' }, { script: 'Greet', content: 'Hi {Customer Name}' }]);
