import type { InputField, Library, Platform, Script, WorkflowItem } from '../library/library.types';

/** A workflow item joined with the record that it points at. */
export type Step = { item: WorkflowItem; title: string } & (
  { kind: 'section' } | { kind: 'input'; input: InputField } | { kind: 'script'; script: Script }
);

export type WorkflowSources = Pick<Library, 'inputs' | 'scripts' | 'workflowItems'>;

/** Leaves out an item whose record was lost with a damaged document. */
function joinItems(items: readonly WorkflowItem[], sources: WorkflowSources): Step[] {
  const inputs = new Map(sources.inputs.map((input) => [input.id, input]));
  const scripts = new Map(sources.scripts.map((script) => [script.id, script]));

  return items.flatMap((item): Step | [] => {
    const { kind, refId } = item;
    if (kind === 'section') return { item, kind, title: item.sectionTitle ?? '' };
    if (kind === 'input') {
      const input = inputs.get(refId ?? '');
      return input ? { item, kind, title: input.placeholder, input } : [];
    }
    const script = scripts.get(refId ?? '');
    return script ? { item, kind, title: script.buttonTitle, script } : [];
  });
}

export function stepsOf(sources: WorkflowSources, platformId: string): Step[] {
  const items = sources.workflowItems
    .filter((item) => item.platformId === platformId)
    .sort((one, other) => one.position - other.position);
  return joinItems(items, sources);
}

export function inputsIn(steps: readonly Step[]): InputField[] {
  return steps.flatMap((step) => (step.kind === 'input' ? step.input : []));
}

export function stepCounts(sources: WorkflowSources): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { item } of joinItems(sources.workflowItems, sources)) {
    counts.set(item.platformId, (counts.get(item.platformId) ?? 0) + 1);
  }
  return counts;
}

export function platformsUsing(
  { platforms, workflowItems }: Pick<Library, 'platforms' | 'workflowItems'>,
  kind: 'input' | 'script',
  refId: string,
): Platform[] {
  const items = workflowItems.filter((item) => pointsAt(item, kind, refId));
  const ids = new Set(items.map((item) => item.platformId));
  return platforms.filter((platform) => ids.has(platform.id));
}

export function pointsAt(item: WorkflowItem, kind: 'input' | 'script', refId: string): boolean {
  return item.kind === kind && item.refId === refId;
}
