import { useEffect, useRef, type ReactNode } from 'react';
import { Easing, Keyboard, TextInput, View, type ScrollView } from 'react-native';
import { Modalize, type ModalizeProps } from 'react-native-modalize';
import { useScreenEdges } from '@/hooks/use-screen-edges.hook';
import { Overlay } from '../overlay/overlay';
import { TitleBar } from '../title-bar/title-bar';
import { useStyles } from './sheet.styles';
import type { SheetProps } from './sheet.types';

const SLIDE = { timing: { duration: 160, easing: Easing.out(Easing.cubic) } };
// Modalize's own distance is more than a short sheet can be dragged.
const SWIPE_TO_CLOSE_DISTANCE = 48;

/** Open for as long as it is mounted. */
export function Sheet({ title, onClose, header, footer, list, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const { top, bottom, keyboard } = useScreenEdges();
  const sheet = useRef<Modalize>(null);
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  useEffect(() => {
    Keyboard.dismiss();
    sheet.current?.open();
  }, []);

  const keepFocusedFieldInView: ModalizeProps['onLayout'] = ({ layout }) => {
    if (keyboard === 0 || !content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_x, y, _width, height) =>
        scroller.current?.scrollTo({ y: Math.max(0, y - (layout.height - height) / 2) }),
    );
  };

  const scrolling = { keyboardShouldPersistTaps: 'handled' } as const;

  return (
    <Overlay title={title} onClose={onClose}>
      <Modalize
        ref={sheet}
        contentRef={scroller as ModalizeProps['contentRef']}
        adjustToContentHeight
        // The overlay already ends at the keyboard, on Android too.
        avoidKeyboardLikeIOS={false}
        modalTopOffset={top + keyboard}
        disableScrollIfPossible={false}
        tapGestureEnabled={false}
        threshold={SWIPE_TO_CLOSE_DISTANCE}
        openAnimationConfig={SLIDE}
        closeAnimationConfig={SLIDE}
        handlePosition="inside"
        handleStyle={styles.handle}
        modalStyle={styles.sheet}
        overlayStyle={styles.scrim}
        onLayout={keepFocusedFieldInView}
        onClosed={onClose}
        HeaderComponent={
          <View style={styles.header}>
            <TitleBar title={title} onClose={onClose} />
            {header}
          </View>
        }
        FooterComponent={<View style={[styles.footer, { marginBottom: bottom }]}>{footer}</View>}
        {...(list ? { flatListProps: { ...scrolling, ...list } } : { scrollViewProps: scrolling })}
      >
        {!list && (
          <View ref={content} style={styles.content}>
            {children}
          </View>
        )}
      </Modalize>
    </Overlay>
  );
}
