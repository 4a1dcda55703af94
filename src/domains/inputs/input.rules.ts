import { dropValues } from '../jobs/job.rules';
import { trimValue } from '../jobs/values';
import type { InputField, Library, Script } from '../library/library.types';
import { countProblem, lengthProblem, MAX_LENGTH, requireWithinLimit } from '../library/limits';
import { tidyName } from '../library/names';
import {
  mapRecords,
  newRecord,
  requireRecord,
  timestamp,
  updateRecord,
  withoutId,
} from '../library/records';
import { refuseFieldErrors } from '../library/refusal';
import { formatCount, quoteAll, withPlainLineEnds } from '../library/text';
import { findInput, inputsUsedBy, renameTag } from '../rendering/tags';
import { itemsWithout } from '../workflows/workflow.rules';
import { placeholderProblem } from './placeholder';

/** An input as its form holds it, with one quick pick a line. */
type InputDraft = Record<'placeholder' | 'defaultValue' | 'choices', string>;

type InputFields = Pick<InputField, 'placeholder' | 'defaultValue' | 'choices'>;

export function valueProblem(value: string): string | undefined {
  return lengthProblem(value, MAX_LENGTH.value);
}

function checkedFields(draft: InputDraft, others: readonly InputField[]): InputFields {
  const placeholder = tidyName(draft.placeholder);
  const defaultValue = trimValue(draft.defaultValue);
  const lines = withPlainLineEnds(draft.choices).split('\n');
  const choices = [...new Set(lines.map(trimValue).filter(Boolean))];

  refuseFieldErrors({
    placeholder: findInput(others, placeholder)
      ? 'An input with this name already exists.'
      : placeholderProblem(placeholder),
    defaultValue: valueProblem(defaultValue),
    choices: countProblem('choices', choices.length) ?? choices.map(valueProblem).find(Boolean),
  });
  return {
    placeholder,
    defaultValue: defaultValue || null,
    choices: choices.length > 0 ? choices : undefined,
  };
}

function scriptsAfterRename(scripts: Script[], from: string, to: string): Script[] {
  if (from === to) return scripts;
  const updatedAt = timestamp();
  const tooLong: string[] = [];
  const renamed = mapRecords(scripts, (script) => {
    const content = renameTag(script.content, from, to);
    if (content === script.content) return script;
    if (lengthProblem(content, MAX_LENGTH.content)) tooLong.push(script.buttonTitle);
    return { ...script, content, updatedAt };
  });
  if (tooLong.length > 0) {
    const limit = formatCount(MAX_LENGTH.content);
    refuseFieldErrors({
      placeholder: `This name would push ${quoteAll(tooLong)} past ${limit} characters.`,
    });
  }
  return renamed;
}

export function addInput(library: Library, draft: InputDraft): Library {
  const inputs = [...library.inputs, newRecord(checkedFields(draft, library.inputs))];
  requireWithinLimit('inputs', inputs.length);
  return { ...library, inputs };
}

export function updateInput(library: Library, id: string, draft: InputDraft): Library {
  const before = requireRecord(library.inputs, id);
  const fields = checkedFields(draft, withoutId(library.inputs, id));
  return {
    ...library,
    inputs: updateRecord(library.inputs, id, fields),
    scripts: scriptsAfterRename(library.scripts, before.placeholder, fields.placeholder),
  };
}

export function setDefaultValue(library: Library, id: string, value: string | null): Library {
  return { ...library, inputs: updateRecord(library.inputs, id, { defaultValue: value }) };
}

/** Scripts keep their text, so the input's tag stays in them, unresolved. */
export function deleteInput(library: Library, id: string): Library {
  return {
    ...library,
    inputs: withoutId(library.inputs, id),
    workflowItems: itemsWithout(library, 'input', id),
    session: mapRecords(library.session, (session) => dropValues(session, id)),
  };
}

export function scriptsUsing(scripts: readonly Script[], input: InputField): Script[] {
  const wanted = [input];
  return scripts.filter((script) => inputsUsedBy(script.content, wanted).length > 0);
}

export function takesNumbers({ choices = [] }: InputField): boolean {
  return choices.length > 0 && choices.every((choice) => /^-?\d+([.,]\d+)?$/.test(choice));
}
