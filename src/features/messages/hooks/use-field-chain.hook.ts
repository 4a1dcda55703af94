import { useMemo, useRef } from 'react';
import type { TextInput } from 'react-native';
import type { InputField } from '@/src/domains/library/library.types';

export interface FieldChain {
  register: (input: InputField, field: TextInput | null) => void;
  after: (input: InputField) => InputField | undefined;
  focus: (input: InputField) => Promise<void>;
}

/** Links fields for the keyboard's Next. `reveal` scrolls to one that is too far off to be mounted. */
export function useFieldChain(
  inputs: readonly InputField[],
  reveal?: (input: InputField) => Promise<void>,
): FieldChain {
  const fields = useRef(new Map<string, TextInput | null>());
  return useMemo(
    () => ({
      register: (input, field) => void fields.current.set(input.id, field),
      after: (input) => inputs[inputs.findIndex(({ id }) => id === input.id) + 1],
      async focus(input) {
        if (!fields.current.get(input.id)) await reveal?.(input);
        fields.current.get(input.id)?.focus();
      },
    }),
    [inputs, reveal],
  );
}
