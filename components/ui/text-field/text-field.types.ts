import type { ReactNode, Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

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

export interface EntryProps extends PassedProps {
  ref?: Ref<TextInput>;
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Shown inside the field while it is empty. */
  hint?: string;
  /** Controls at the end of the field, inside its outline. */
  trailing?: ReactNode;
}

export interface TextFieldProps extends EntryProps {
  /** Shown under the field while it has no error. */
  help?: string;
  error?: string;
  counter?: string;
  needsAttention?: boolean;
}
