import type { RefObject } from 'react';
import type { TextInput } from 'react-native';
import type { TextFieldProps } from '../text-field/text-field.types';

export interface SubmitResult {
  saved: boolean;
  /** By the name of the field. */
  errors?: Partial<Record<string, string>>;
}

export interface FormOptions<Draft> {
  initial: Draft;
  onSave: (draft: Draft) => Promise<SubmitResult>;
  onClose: () => void;
}

export interface FormControls {
  isChanged: boolean;
  submit: () => void;
  close: () => void;
}

export interface FieldBinding extends Pick<TextFieldProps, 'value' | 'error' | 'onChangeText'> {
  ref?: RefObject<TextInput | null>;
}

export interface Form<Draft> extends FormControls {
  draft: Draft;
  field: (name: keyof Draft & string) => FieldBinding;
  /** Props that make the keyboard's Next move to the named field. */
  nextGoesTo: (name: keyof Draft & string) => Partial<TextFieldProps>;
}
