import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { AppText } from '@/components/ui/app-text/app-text';
import { Tappable } from '@/components/ui/tappable/tappable';
import { useStyles } from './quick-picks.styles';

interface QuickPicksProps {
  choices: readonly string[];
  value: string;
  onPick: (choice: string) => void;
}

export function QuickPicks({ choices, value, onPick }: QuickPicksProps): ReactNode {
  const styles = useStyles();

  function pick(choice: string): void {
    // A pick ends the typing, and the keyboard would hide the buttons that come next.
    Keyboard.dismiss();
    onPick(choice);
  }

  return (
    <View style={styles.row}>
      {choices.map((choice) => (
        <Tappable
          key={choice}
          label={choice}
          selected={choice === value}
          style={[styles.pick, choice === value && styles.picked]}
          onPress={() => pick(choice)}
        >
          <AppText variant="label" color="primary" numberOfLines={2} style={styles.text}>
            {choice}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}
