import type { InputField, Library, Platform, Script, WorkflowItem } from '../library/library.types';

/** A workflow item joined with the record that it points at. */
export type Step = { item: WorkflowItem; title: string } & (
  { kind: 'section' } | { kind: 'input'; input: InputField } | { kind: 'script'; script: Script }
);

export type WorkflowSources = Pick<Library, 'inputs' | 'scripts' | 'workflowItems'>;

export type Placements = Pick<Library, 'platforms' | 'workflowItems'>;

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

function tally(ids: readonly string[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const id of ids) counts.set(id, (counts.get(id) ?? 0) + 1);
  return counts;
}

/** By platform id. */
export function stepCounts(sources: WorkflowSources): Map<string, number> {
  return tally(joinItems(sources.workflowItems, sources).map((step) => step.item.platformId));
}

export function platformsUsing(
  { platforms, workflowItems }: Placements,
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

/** By input id. An input is in a workflow at most once, so counting items counts workflows. */
export function workflowCountsOfInputs({
  platforms,
  workflowItems,
}: Placements): Map<string, number> {
  const platformIds = new Set(platforms.map((platform) => platform.id));
  const items = workflowItems.filter(
    (item) => item.kind === 'input' && platformIds.has(item.platformId),
  );
  return tally(items.map((item) => item.refId ?? ''));
}
