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

export type FieldBinding = Pick<TextFieldProps, 'value' | 'error' | 'onChangeText'>;

export interface Form<Draft> extends FormControls {
  draft: Draft;
  field: (name: keyof Draft & string) => FieldBinding;
}
