import { setDefaultValue } from '@/src/domains/inputs/input.rules';
import type { InputField } from '@/src/domains/library/library.types';
import { useSave } from '@/src/domains/store/use-library.hook';
import { useServices } from '@/src/infrastructure/services';

export function useSaveDefault(input: InputField, value: string): () => Promise<void> {
  const save = useSave();
  const { toasts } = useServices();

  return async () => {
    const { saved } = await save((library) => setDefaultValue(library, input.id, value));
    if (!saved) return;
    toasts.show({
      tone: 'done',
      title: 'Saved as default',
      detail: `Every job now uses it when ${input.placeholder} is empty.`,
      onUndo: () => save((library) => setDefaultValue(library, input.id, input.defaultValue)),
    });
  };
}
