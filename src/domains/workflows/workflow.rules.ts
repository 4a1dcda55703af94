import { dropValues } from '../jobs/job.rules';
import { editSession } from '../jobs/session';
import type { Library, WorkflowItem } from '../library/library.types';
import { MAX_LENGTH, requiredTextProblem, requireWithinLimit } from '../library/limits';
import { tidyName } from '../library/names';
import { newId, requireRecord, withoutId } from '../library/records';
import { Refusal, refuseFieldErrors } from '../library/refusal';
import { pointsAt, stepsOf } from './workflow';

export type ItemContent = Pick<WorkflowItem, 'kind' | 'refId' | 'sectionTitle'>;

export function itemsOf(library: Library, platformId: string): WorkflowItem[] {
  return stepsOf(library, platformId).map((step) => step.item);
}

/** Gives each workflow's items the positions 0..n-1, in the order of the array. */
function renumber(items: readonly WorkflowItem[]): WorkflowItem[] {
  const nextPosition = new Map<string, number>();
  return items.map((item) => {
    const position = nextPosition.get(item.platformId) ?? 0;
    nextPosition.set(item.platformId, position + 1);
    return item.position === position ? item : { ...item, position };
  });
}

function withItems(library: Library, platformId: string, items: WorkflowItem[]): Library {
  const others = library.workflowItems.filter((item) => item.platformId !== platformId);
  return { ...library, workflowItems: others.concat(renumber(items)) };
}

export function appendItems(
  library: Library,
  platformId: string,
  contents: readonly ItemContent[],
): Library {
  requireRecord(library.platforms, platformId);
  const added = contents.map((content) => ({ ...content, id: newId(), platformId, position: 0 }));
  const items = [...itemsOf(library, platformId), ...added];
  requireWithinLimit('items', items.length);
  return withItems(library, platformId, items);
}

function checkedSectionTitle(typed: string): string {
  const name = tidyName(typed);
  refuseFieldErrors({ name: requiredTextProblem('Section title', name, MAX_LENGTH.sectionTitle) });
  return name;
}

export function addSection(library: Library, platformId: string, title: string): Library {
  const sectionTitle = checkedSectionTitle(title);
  return appendItems(library, platformId, [{ kind: 'section', refId: null, sectionTitle }]);
}

export function addInputItem(library: Library, platformId: string, inputId: string): Library {
  const { placeholder } = requireRecord(library.inputs, inputId);
  if (itemsOf(library, platformId).some((item) => pointsAt(item, 'input', inputId))) {
    throw new Refusal(`"${placeholder}" is already in this workflow.`);
  }
  return appendItems(library, platformId, [{ kind: 'input', refId: inputId, sectionTitle: null }]);
}

export function addScriptItem(library: Library, platformId: string, scriptId: string): Library {
  const { id } = requireRecord(library.scripts, scriptId);
  return appendItems(library, platformId, [{ kind: 'script', refId: id, sectionTitle: null }]);
}

export function renameSection(library: Library, itemId: string, title: string): Library {
  const section = requireRecord(library.workflowItems, itemId);
  const renamed = { ...section, sectionTitle: checkedSectionTitle(title) };
  const workflowItems = library.workflowItems.map((item) => (item === section ? renamed : item));
  return { ...library, workflowItems };
}

/** Moves an item down by some places, or up by a negative number, and stops at either end. */
export function moveItem(library: Library, itemId: string, places: number): Library {
  const moved = requireRecord(library.workflowItems, itemId);
  const before = itemsOf(library, moved.platformId);
  const items = withoutId(before, itemId);
  items.splice(Math.max(before.indexOf(moved) + places, 0), 0, moved);
  return withItems(library, moved.platformId, items);
}

export function removeItem(library: Library, itemId: string): Library {
  const { platformId, kind, refId } = requireRecord(library.workflowItems, itemId);
  const removed = withItems(library, platformId, withoutId(itemsOf(library, platformId), itemId));
  return kind === 'input' && refId
    ? editSession(removed, platformId, (session) => dropValues(session, refId))
    : removed;
}

/** The items of every workflow, less those that point at one record. */
export function itemsWithout(
  { workflowItems }: Library,
  kind: 'input' | 'script',
  refId: string,
): WorkflowItem[] {
  const kept = workflowItems.filter((item) => !pointsAt(item, kind, refId));
  if (kept.length === workflowItems.length) return workflowItems;
  return renumber(kept.sort((one, other) => one.position - other.position));
}
