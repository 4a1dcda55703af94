import type { ReactNode, Ref } from 'react';
import { TextInput as NativeTextInput, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { MAX_FIELD_TEXT_SCALE } from '@/constants/typography';
import { useAppTheme } from '@/hooks/use-app-theme.hook';
import { AppText } from '../app-text/app-text';
import { useStyles } from './text-field.styles';
import type { TextFieldProps } from './text-field.types';

/** Has no maxLength, which would cut a paste silently: the rules refuse long text instead. */
export function TextField({
  ref,
  value,
  hint,
  help,
  error,
  counter,
  needsAttention,
  trailing,
  ...props
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { colors, scheme } = useAppTheme();
  const note = error ?? help;

  return (
    <View>
      <TextInput
        {...props}
        ref={ref as Ref<NativeTextInput>}
        mode="outlined"
        aria-label={props.label}
        aria-invalid={Boolean(error)}
        autoComplete="off"
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FIELD_TEXT_SCALE}
        error={Boolean(error)}
        outlineColor={needsAttention ? colors.warning : undefined}
        outlineStyle={needsAttention && styles.attention}
        style={[styles.field, !props.multiline && styles.oneLine]}
        // Paper lifts its label only for a value, and the label would cover the hint.
        value={value || (hint ?? '')}
        render={(input) => (
          <View style={styles.row}>
            <NativeTextInput
              {...input}
              value={value}
              placeholder={hint}
              placeholderTextColor={colors.quiet}
              style={[input.style, styles.input, props.multiline && styles.textArea]}
            />
            {trailing}
          </View>
        )}
      />
      {Boolean(note ?? counter) && (
        <View style={styles.notes}>
          <AppText
            variant="caption"
            color={error ? 'danger' : 'quiet'}
            role={error ? 'alert' : undefined}
            style={styles.note}
          >
            {note}
          </AppText>
          <AppText variant="caption" color="quiet">
            {counter}
          </AppText>
        </View>
      )}
    </View>
  );
}
