import { FormFrame } from '@/components/ui/form/form-frame';
import { useForm } from '@/components/ui/form/use-form.hook';
import { inPortal } from '@/components/ui/overlay/in-portal';
import { TextField } from '@/components/ui/text-field/text-field';
import { trimValue } from '../../jobs/values';
import type { InputField } from '../../library/library.types';
import { lengthCounter, MAX_COUNT, MAX_LENGTH } from '../../library/limits';
import { tidyName } from '../../library/names';
import { useSave } from '../../store/use-library.hook';
import { addInput, updateInput } from '../input.rules';

interface InputFormProps {
  /** Without one, the form makes a new input. */
  input?: InputField;
  onClose: () => void;
}

export const InputForm = inPortal(function InputForm({ input, onClose }: InputFormProps) {
  const save = useSave();
  const form = useForm({
    initial: {
      placeholder: input?.placeholder ?? '',
      defaultValue: input?.defaultValue ?? '',
      choices: input?.choices?.join('\n') ?? '',
    },
    onSave: (draft) =>
      save((library) => (input ? updateInput(library, input.id, draft) : addInput(library, draft))),
    onClose,
  });

  return (
    <FormFrame fullScreen title={input ? 'Edit input' : 'New input'} form={form}>
      <TextField
        {...form.field('placeholder')}
        {...form.nextGoesTo('defaultValue')}
        label="Placeholder"
        autoFocus={!input}
        autoCapitalize="words"
        help={
          input ? 'Changing it updates the tag in every script.' : 'Letters, digits and spaces.'
        }
        counter={lengthCounter(tidyName(form.draft.placeholder), MAX_LENGTH.placeholder)}
      />
      <TextField
        {...form.field('defaultValue')}
        {...form.nextGoesTo('choices')}
        label="Default value"
        autoCapitalize="none"
        help="Optional. Used in every job while the field is empty."
        counter={lengthCounter(trimValue(form.draft.defaultValue), MAX_LENGTH.value)}
      />
      <TextField
        {...form.field('choices')}
        multiline
        label="Quick picks"
        autoCapitalize="none"
        help={`Optional. Up to ${MAX_COUNT.choices}, one on each line. One tap fills the field.`}
      />
    </FormFrame>
  );
});
