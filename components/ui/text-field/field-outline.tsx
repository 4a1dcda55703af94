import { memo } from 'react';
import { Platform } from 'react-native';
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

// A browser has no native driver, and would render the label on every frame of its move.
const LABEL_MOTION = Platform.select({ web: { animation: { scale: 0 } } });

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
      theme={LABEL_MOTION}
      value={liftsLabel ? ' ' : ''}
      maxFontSizeMultiplier={MAX_FIELD_TEXT_SCALE}
      outlineColor={needsAttention ? colors.warning : undefined}
      outlineStyle={needsAttention && styles.attention}
      style={[styles.field, !props.multiline && styles.oneLine]}
    />
  );
});
