import type { Library, Script } from '../library/library.types';
import { MAX_LENGTH, requiredTextProblem, requireWithinLimit } from '../library/limits';
import { tidyName } from '../library/names';
import { newRecord, updateRecord, withoutId } from '../library/records';
import { refuseFieldErrors } from '../library/refusal';
import { withPlainLineEnds } from '../library/text';
import { itemsWithout } from '../workflows/workflow.rules';

type ScriptDraft = Pick<Script, 'buttonTitle' | 'content'>;

function checkedFields(draft: ScriptDraft): ScriptDraft {
  const buttonTitle = tidyName(draft.buttonTitle);
  const content = withPlainLineEnds(draft.content);
  refuseFieldErrors({
    buttonTitle: requiredTextProblem('Button title', buttonTitle, MAX_LENGTH.buttonTitle),
    content: requiredTextProblem('Content', content, MAX_LENGTH.content),
  });
  return { buttonTitle, content };
}

export function addScript(library: Library, draft: ScriptDraft): Library {
  const scripts = [...library.scripts, newRecord(checkedFields(draft))];
  requireWithinLimit('scripts', scripts.length);
  return { ...library, scripts };
}

export function updateScript(library: Library, id: string, draft: ScriptDraft): Library {
  return { ...library, scripts: updateRecord(library.scripts, id, checkedFields(draft)) };
}

export function deleteScript(library: Library, id: string): Library {
  return {
    ...library,
    scripts: withoutId(library.scripts, id),
    workflowItems: itemsWithout(library, 'script', id),
  };
}
