import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native';
import type { ReactElement, ReactNode, Ref } from 'react';
import { Platform, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { size, space } from '@/constants/metrics';
import { useStyles } from './long-list.styles';

export type LongListHandle = LegendListRef;

function renderKeyboardAware(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return (
    <KeyboardAwareScrollView
      {...props}
      disableScrollOnKeyboardHide
      bottomOffset={size.keyboardClearance}
    />
  );
}

const KEYBOARD_PROPS = Platform.select({
  native: {
    renderScrollComponent: renderKeyboardAware,
    // Without this, the first tap on a button would only close the keyboard.
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'on-drag',
  } as const,
});

/** Mounts only the rows near the screen. Rows are never recycled, as some hold a text field. */
export function LongList<Item>(
  props: LegendListProps<Item> & { ref?: Ref<LongListHandle> },
): ReactNode {
  const styles = useStyles();
  return (
    <LegendList
      recycleItems={false}
      estimatedItemSize={size.mainTarget + space.sm}
      style={styles.list}
      {...KEYBOARD_PROPS}
      {...props}
    />
  );
}
