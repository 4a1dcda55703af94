import { useEffect, useState, type ReactNode } from 'react';
import { AppText } from '@/components/ui/app-text/app-text';
import { Tappable } from '@/components/ui/tappable/tappable';
import type { TappableProps } from '@/components/ui/tappable/tappable.types';
import { DOUBLE_TAP_MS } from '@/constants/metrics';
import { useStyles } from './save-as-default.styles';

// The most at which both lines fit the field's height.
const MAX_TEXT_SCALE = 1.7;

/** Sits inside the field, so that nothing moves under the thumb as it comes and goes. */
export function SaveAsDefault(
  props: Pick<TappableProps, 'onPress' | 'onFocus' | 'onBlur'>,
): ReactNode {
  const styles = useStyles();

  // It appears between the two taps that select a word, and must not take the second.
  const [isArmed, setIsArmed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsArmed(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Tappable {...props} label="Save as default" disabled={!isArmed} style={styles.button}>
      <AppText
        variant="small"
        color="primary"
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        style={styles.text}
      >
        {'Save as\ndefault'}
      </AppText>
    </Tappable>
  );
}
