import { FormFrame } from '@/components/ui/form/form-frame';
import { useForm } from '@/components/ui/form/use-form.hook';
import { inPortal } from '@/components/ui/overlay/in-portal';
import { TextField } from '@/components/ui/text-field/text-field';
import { useSave } from '../../store/use-library.hook';
import type { Library } from '../library.types';
import { lengthCounter } from '../limits';
import { tidyName } from '../names';

export interface NameDialogProps {
  title: string;
  label: string;
  maxLength: number;
  initialName?: string;
  /** A rule that refuses a bad name under the field `name`. */
  edit: (library: Library, name: string) => Library;
  onClose: () => void;
}

export const NameDialog = inPortal(function NameDialog({
  title,
  label,
  maxLength,
  initialName = '',
  edit,
  onClose,
}: NameDialogProps) {
  const save = useSave();
  const form = useForm({
    initial: { name: initialName },
    onSave: ({ name }) => save((library) => edit(library, name)),
    onClose,
  });

  return (
    <FormFrame title={title} form={form}>
      <TextField
        {...form.field('name')}
        autoFocus
        label={label}
        counter={lengthCounter(tidyName(form.draft.name), maxLength)}
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={form.submit}
      />
    </FormFrame>
  );
});
