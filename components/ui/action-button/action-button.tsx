import type { ReactNode } from 'react';
import { Button } from 'react-native-paper';
import { useAppTheme } from '@/hooks/use-app-theme.hook';
import { Icon } from '../icon/icon';
import { useStyles } from './action-button.styles';
import type { ActionButtonProps } from './action-button.types';

const PAPER_MODES = {
  filled: 'contained',
  danger: 'contained',
  tinted: 'contained-tonal',
  outlined: 'outlined',
  plain: 'text',
} as const;

export function ActionButton({
  label,
  text = label,
  icon,
  kind = 'filled',
  large,
  grow,
  onPress,
}: ActionButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const mode = PAPER_MODES[kind];
  const iconColor = mode === 'contained' ? 'onPrimary' : 'primary';
  return (
    <Button
      compact
      mode={mode}
      accessibilityLabel={label}
      buttonColor={kind === 'danger' ? colors.danger : undefined}
      icon={icon && (() => <Icon name={icon} color={iconColor} size={large ? 'md' : 'sm'} />)}
      style={[styles.button, { flexGrow: grow }]}
      contentStyle={large ? styles.largeContent : styles.content}
      labelStyle={[styles.label, large && styles.largeLabel]}
      onPress={onPress}
    >
      {text}
    </Button>
  );
}
