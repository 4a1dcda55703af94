import type { Library, Platform } from '../library/library.types';
import { MAX_LENGTH, requiredTextProblem, requireWithinLimit } from '../library/limits';
import { freeName, includesName, tidyName } from '../library/names';
import { newRecord, requireRecord, updateRecord, without, withoutId } from '../library/records';
import { refuseFieldErrors } from '../library/refusal';
import { appendItems, itemsOf } from '../workflows/workflow.rules';

function namesOf(platforms: readonly Platform[]): string[] {
  return platforms.map((platform) => platform.name);
}

function checkedName(typed: string, others: readonly Platform[]): string {
  const name = tidyName(typed);
  refuseFieldErrors({
    name: includesName(namesOf(others), name)
      ? 'A platform with this name already exists.'
      : requiredTextProblem('Name', name, MAX_LENGTH.platformName),
  });
  return name;
}

export function freePlatformName(library: Library, base: string, suffix: string): string {
  return freeName(base, suffix, namesOf(library.platforms), MAX_LENGTH.platformName);
}

export function activePlatform({ platforms, meta }: Library): Platform | undefined {
  return platforms.find((platform) => platform.id === meta.activePlatformId) ?? platforms[0];
}

function withActiveId(library: Library, activePlatformId: string | null): Library {
  if (library.meta.activePlatformId === activePlatformId) return library;
  return { ...library, meta: { ...library.meta, activePlatformId } };
}

function withSomeActive(library: Library): Library {
  return withActiveId(library, activePlatform(library)?.id ?? null);
}

export function activatePlatform(library: Library, id: string): Library {
  return withActiveId(library, requireRecord(library.platforms, id).id);
}

export function insertPlatform(library: Library, platform: Platform): Library {
  const platforms = [...library.platforms, platform];
  requireWithinLimit('platforms', platforms.length);
  return withSomeActive({ ...library, platforms });
}

export function addPlatform(library: Library, name: string): Library {
  return insertPlatform(library, newRecord({ name: checkedName(name, library.platforms) }));
}

export function renamePlatform(library: Library, id: string, typed: string): Library {
  const name = checkedName(typed, withoutId(library.platforms, id));
  return { ...library, platforms: updateRecord(library.platforms, id, { name }) };
}

export function duplicatePlatform(library: Library, id: string): Library {
  const { name } = requireRecord(library.platforms, id);
  const copy = newRecord({ name: freePlatformName(library, name, ' copy') });
  return appendItems(insertPlatform(library, copy), copy.id, itemsOf(library, id));
}

export function deletePlatform(library: Library, id: string): Library {
  return withSomeActive({
    ...library,
    platforms: withoutId(library.platforms, id),
    workflowItems: without(library.workflowItems, (item) => item.platformId === id),
    session: without(library.session, (session) => session.platformId === id),
  });
}
