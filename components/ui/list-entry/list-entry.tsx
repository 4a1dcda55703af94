import type { ReactNode } from 'react';
import { List } from 'react-native-paper';
import { useTextScale } from '@/hooks/use-screen-size.hook';
import { Icon } from '../icon/icon';
import { buttonSemantics } from '../tappable/button-semantics';
import { useStyles } from './list-entry.styles';
import type { ListEntryProps } from './list-entry.types';

export function ListEntry({ title, detail, selected, onPress }: ListEntryProps): ReactNode {
  const styles = useStyles();
  const textScale = useTextScale();
  const radio = selected ? (
    <Icon name="checkmark-circle" />
  ) : (
    <Icon name="ellipse-outline" color="outline" />
  );
  return (
    <List.Item
      {...buttonSemantics(title, selected)}
      accessibilityHint={detail}
      title={title}
      titleNumberOfLines={0}
      description={detail}
      descriptionNumberOfLines={Math.ceil(textScale)}
      left={selected === undefined ? undefined : () => radio}
      style={styles.entry}
      containerStyle={styles.row}
      contentStyle={styles.words}
      titleStyle={styles.title}
      descriptionStyle={styles.detail}
      onPress={onPress}
    />
  );
}
