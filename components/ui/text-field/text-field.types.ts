import type { ReactNode, Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

export type FieldHandle = Pick<TextInput, 'focus'>;

type PassedProps = Pick<
  TextInputProps,
  | 'autoCapitalize'
  | 'autoCorrect'
  | 'autoFocus'
  | 'keyboardType'
  | 'multiline'
  | 'onBlur'
  | 'onFocus'
  | 'onSelectionChange'
  | 'onSubmitEditing'
  | 'returnKeyType'
  | 'selection'
  | 'submitBehavior'
>;

export interface TextFieldProps extends PassedProps {
  ref?: Ref<FieldHandle>;
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Shown inside the field while it is empty. */
  hint?: string;
  /** Shown under the field while it has no error. */
  help?: string;
  error?: string;
  counter?: string;
  needsAttention?: boolean;
  /** Controls at the end of the field, inside its outline. */
  trailing?: ReactNode;
}
