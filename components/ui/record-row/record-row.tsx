import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListEntry } from '../list-entry/list-entry';
import type { ListEntryProps } from '../list-entry/list-entry.types';
import { useStyles } from './record-row.styles';

interface RecordRowProps extends ListEntryProps {
  /** Moves the actions under a long title, rather than squeezing it. */
  wraps?: boolean;
  /** Icon actions. They sit beside the entry and not in it, where screen readers would miss them. */
  children: ReactNode;
}

export function RecordRow({ wraps, children, ...entry }: RecordRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.slot}>
      <View style={[styles.card, wraps && styles.wrapping, entry.selected && styles.selected]}>
        <View style={wraps ? styles.wholeEntry : styles.squeezedEntry}>
          <ListEntry {...entry} />
        </View>
        <View style={styles.actions}>{children}</View>
      </View>
    </View>
  );
}
