import { createRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { shallow } from 'zustand/shallow';
import { useSingleRun } from '@/hooks/use-single-run.hook';
import type { FieldBinding, Form, FormOptions, SubmitResult } from './form.types';

/** Holds a draft and its errors. It checks nothing itself: the errors come back from the save. */
export function useForm<Draft extends Record<keyof Draft, string>>({
  initial,
  onSave,
  onClose,
}: FormOptions<Draft>): Form<Draft> {
  const [draft, setDraft] = useState(initial);
  const [errors, setErrors] = useState<SubmitResult['errors']>();
  const [refs] = useState(
    () => new Map(Object.keys(initial).map((name) => [name, createRef<TextInput>()])),
  );

  const submit = useSingleRun(async () => {
    const result = await onSave(draft);
    if (result.saved) onClose();
    else setErrors(result.errors);
    return result.saved;
  });

  const field = (name: keyof Draft & string): FieldBinding => ({
    ref: refs.get(name),
    value: draft[name],
    error: errors?.[name],
    onChangeText(text) {
      setDraft((current) => ({ ...current, [name]: text }));
      setErrors((current) => ({ ...current, [name]: undefined }));
    },
  });

  return {
    draft,
    field,
    submit,
    close: onClose,
    isChanged: !shallow(draft, initial),
    nextGoesTo: (name) => ({
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => refs.get(name)?.current?.focus(),
    }),
  };
}
