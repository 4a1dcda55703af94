import type { Library } from '../library/library.types';
import { requireWithinLimit } from '../library/limits';
import { newRecord } from '../library/records';
import { activatePlatform, freePlatformName, insertPlatform } from '../platforms/platform.rules';
import { findInput } from '../rendering/tags';
import { appendItems, type ItemContent } from '../workflows/workflow.rules';
import { STARTER_PLATFORM_NAME, STARTER_WORKFLOW } from './gig-delivery';

/** Adds the starter set as a new, active platform, and changes no record that exists. */
export function addStarterSet(library: Library): Library {
  const inputs = [...library.inputs];
  const scripts = [...library.scripts];

  const items = STARTER_WORKFLOW.map((entry): ItemContent => {
    if ('section' in entry) return { kind: 'section', refId: null, sectionTitle: entry.section };
    if ('content' in entry) {
      const script = newRecord({ ...entry, isSeed: true });
      scripts.push(script);
      return { kind: 'script', refId: script.id, sectionTitle: null };
    }
    // Placeholders are unique, so an input that already has this name serves as it is.
    const existing = findInput(library.inputs, entry.placeholder);
    const input = existing ?? newRecord({ defaultValue: null, ...entry, isSeed: true });
    if (!existing) inputs.push(input);
    return { kind: 'input', refId: input.id, sectionTitle: null };
  });

  const name = freePlatformName(library, STARTER_PLATFORM_NAME, '');
  const platform = newRecord({ name, isSeed: true });
  const added = insertPlatform({ ...library, inputs, scripts }, platform);
  requireWithinLimit('inputs', inputs.length);
  requireWithinLimit('scripts', scripts.length);
  return activatePlatform(appendItems(added, platform.id, items), platform.id);
}
