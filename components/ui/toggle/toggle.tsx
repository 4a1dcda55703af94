import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Switch } from 'react-native-paper';
import { useAppTheme } from '@/hooks/use-app-theme.hook';
import { AppText } from '../app-text/app-text';
import { Tappable } from '../tappable/tappable';
import { useStyles } from './toggle.styles';

interface ToggleProps {
  label: string;
  value: boolean;
  onToggle: () => void;
}

/** The label and the switch are one control, since a switch alone is too small for a thumb. */
export function Toggle({ label, value, onToggle }: ToggleProps): ReactNode {
  const styles = useStyles();
  const { colors } = useAppTheme();
  return (
    <Tappable
      role="switch"
      label={label}
      aria-checked={value}
      style={styles.toggle}
      onPress={onToggle}
    >
      <View aria-hidden inert style={styles.picture}>
        <Switch
          value={value}
          {...(!value && { thumbColor: colors.quiet, trackColor: { false: colors.divider } })}
        />
      </View>
      <AppText variant="help" style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}
