import { useMemo } from 'react';
import { trimValue, typedValue } from '@/src/domains/jobs/values';
import type { InputField, Script } from '@/src/domains/library/library.types';
import { renderScript, type Gaps, type Message } from '@/src/domains/rendering/render';
import { inputsUsedBy } from '@/src/domains/rendering/tags';
import { useLibrary } from '@/src/domains/store/use-library.hook';
import { useSession } from './use-session.hook';

interface UsedInputs {
  used: InputField[];
}

/** Watches only the values that the script uses, so other keys do not render it again. */
export function useMessage(
  { content }: Script,
  simplify = (value: string): string => value,
): Message & UsedInputs {
  const inputs = useLibrary((library) => library.inputs);
  const used = useMemo(() => inputsUsedBy(content, inputs), [content, inputs]);
  const typed = useSession(({ values }) => used.map(({ id }) => simplify(typedValue(values, id))));
  return useMemo(() => {
    const values = Object.fromEntries(used.map(({ id }, index) => [id, typed[index] ?? '']));
    return { ...renderScript(content, inputs, values), used };
  }, [content, inputs, used, typed]);
}

/** Changes only when a value comes or goes, not on each key. */
export function useGaps(script: Script): Gaps & UsedInputs {
  return useMessage(script, (value) => trimValue(value) && 'filled');
}
