import { memo } from 'react';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { MAX_FIELD_TEXT_SCALE } from '@/constants/typography';
import { useAppTheme } from '@/hooks/use-app-theme.hook';
import { useStyles } from './text-field.styles';

interface FieldOutlineProps extends Pick<
  TextInputProps,
  'label' | 'error' | 'multiline' | 'render'
> {
  liftsLabel: boolean;
  needsAttention?: boolean;
}

/**
 * Paper's outline and floating label. It never gets the text: with it, Paper would render and
 * restart the label's animation on every key, and leave the label lying over a hint.
 */
export const FieldOutline = memo(function FieldOutline({
  liftsLabel,
  needsAttention,
  ...props
}: FieldOutlineProps) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  return (
    <TextInput
      {...props}
      mode="outlined"
      value={liftsLabel ? ' ' : ''}
      maxFontSizeMultiplier={MAX_FIELD_TEXT_SCALE}
      outlineColor={needsAttention ? colors.warning : undefined}
      outlineStyle={needsAttention && styles.attention}
      style={[styles.field, !props.multiline && styles.oneLine]}
    />
  );
});
