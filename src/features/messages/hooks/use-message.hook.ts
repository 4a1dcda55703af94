import { useMemo } from 'react';
import { typedValue } from '@/src/domains/jobs/values';
import type { InputField, Script } from '@/src/domains/library/library.types';
import { renderScript, type Message } from '@/src/domains/rendering/render';
import { inputsUsedBy } from '@/src/domains/rendering/tags';
import { useLibrary } from '@/src/domains/store/use-library.hook';
import { useSession } from './use-session.hook';

/** Watches only the values that the script uses, so other keys do not render it again. */
export function useMessage({ content }: Script): { message: Message; used: InputField[] } {
  const inputs = useLibrary((library) => library.inputs);
  const used = useMemo(() => inputsUsedBy(content, inputs), [content, inputs]);
  const values = useSession((session) =>
    Object.fromEntries(used.map(({ id }) => [id, typedValue(session.values, id)])),
  );
  const message = useMemo(() => renderScript(content, inputs, values), [content, inputs, values]);
  return { message, used };
}
