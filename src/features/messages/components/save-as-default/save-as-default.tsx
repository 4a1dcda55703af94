import { useEffect, useState, type ReactNode } from 'react';
import { AppText } from '@/components/ui/app-text/app-text';
import { Tappable } from '@/components/ui/tappable/tappable';
import { DOUBLE_TAP_MS } from '@/constants/metrics';
import type { FocusHandlers } from '@/hooks/use-focus-within.hook';
import { setDefaultValue } from '@/src/domains/inputs/input.rules';
import type { InputField } from '@/src/domains/library/library.types';
import { useSave } from '@/src/domains/store/use-library.hook';
import { useServices } from '@/src/infrastructure/services';
import { useStyles } from './save-as-default.styles';

interface SaveAsDefaultProps extends FocusHandlers {
  input: InputField;
  value: string;
}

// The most at which both lines fit the field's height.
const MAX_TEXT_SCALE = 1.7;

/** Sits inside the field, so that nothing moves under the thumb as it comes and goes. */
export function SaveAsDefault({ input, value, ...focusHandlers }: SaveAsDefaultProps): ReactNode {
  const styles = useStyles();
  const save = useSave();
  const { toasts } = useServices();

  // A double tap to select a customer's name must not land here and keep the name for good.
  const [isArmed, setIsArmed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsArmed(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  async function saveDefault(): Promise<void> {
    const { saved } = await save((library) => setDefaultValue(library, input.id, value));
    if (!saved) return;
    toasts.show({
      tone: 'done',
      title: 'Saved as default',
      detail: `Every job now uses it when ${input.placeholder} is empty.`,
      onUndo: () => save((library) => setDefaultValue(library, input.id, input.defaultValue)),
    });
  }

  return (
    <Tappable
      {...focusHandlers}
      label="Save as default"
      disabled={!isArmed}
      style={styles.button}
      onPress={saveDefault}
    >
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
