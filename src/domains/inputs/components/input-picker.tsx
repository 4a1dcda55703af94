import type { ReactNode } from 'react';
import { PickerSheet } from '@/components/ui/picker-sheet/picker-sheet';
import type { PickerSheetProps } from '@/components/ui/picker-sheet/picker-sheet.types';
import type { InputField } from '../../library/library.types';
import { searchBy } from '../../library/search';

type InputPickerProps = Omit<PickerSheetProps, 'optionsFor' | 'title'> & { inputs: InputField[] };

const searchInputs = searchBy<InputField>((input) => input.placeholder);

export function InputPicker({ inputs, ...props }: InputPickerProps): ReactNode {
  return (
    <PickerSheet
      {...props}
      title="Choose an input"
      optionsFor={(query) =>
        searchInputs(inputs, query).map(({ id, placeholder }) => ({ id, label: placeholder }))
      }
    />
  );
}
