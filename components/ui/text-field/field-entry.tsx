import { createContext, useContext, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useAppTheme } from '@/hooks/use-app-theme.hook';
import { useStyles } from './text-field.styles';
import type { EntryProps } from './text-field.types';

/** Carries what changes on each key past the outline, to the entry inside it. */
export const EntryContext = createContext<Partial<EntryProps>>({});

function FieldEntry({ outline }: { outline: TextInputProps }): ReactNode {
  const styles = useStyles();
  const { colors, scheme } = useAppTheme();
  const { label, hint, trailing, onFocus, onBlur, ...props } = useContext(EntryContext);
  const { onLayout, ...fromOutline } = outline;
  return (
    <View style={styles.row} onLayout={onLayout}>
      <TextInput
        {...fromOutline}
        {...props}
        aria-label={label}
        autoComplete="off"
        keyboardAppearance={scheme}
        placeholder={hint}
        placeholderTextColor={colors.quiet}
        style={[fromOutline.style, styles.input, props.multiline && styles.textArea]}
        onFocus={(event) => {
          fromOutline.onFocus?.(event);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          fromOutline.onBlur?.(event);
          onBlur?.(event);
        }}
      />
      {trailing}
    </View>
  );
}

export function renderEntry(outline: TextInputProps): ReactNode {
  return <FieldEntry outline={outline} />;
}
