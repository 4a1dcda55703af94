import { useEffect, useRef, useState } from 'react';
import type { FieldBinding } from '@/components/ui/form/form.types';
import type { TextFieldProps } from '@/components/ui/text-field/text-field.types';

interface Selection {
  start: number;
  end: number;
}

interface InsertAtCursor {
  fieldProps: Pick<TextFieldProps, 'selection' | 'onSelectionChange'>;
  /** Takes the selection before the field loses the focus, which can move it. */
  markCursor: () => void;
  insert: (text: string) => void;
}

const AT_THE_END: Selection = { start: Infinity, end: Infinity };

export function useInsertAtCursor({
  ref: field,
  value,
  onChangeText,
}: FieldBinding): InsertAtCursor {
  const current = useRef(AT_THE_END);
  const marked = useRef(AT_THE_END);
  // Set for one frame only: a selection that stays controlled fights the user's own.
  const [imposed, setImposed] = useState<Selection>();

  function insert(text: string): void {
    const before = value.slice(0, marked.current.start) + text;
    const cursor = { start: before.length, end: before.length };
    onChangeText(before + value.slice(marked.current.end));

    // A frame later the picker has gone. The focus comes first, as Android moves the cursor on it.
    requestAnimationFrame(() => {
      field?.current?.focus();
      current.current = cursor;
      setImposed(cursor);
    });
  }

  useEffect(() => {
    const frame = requestAnimationFrame(() => setImposed(undefined));
    return () => cancelAnimationFrame(frame);
  }, [imposed]);

  return {
    insert,
    markCursor: () => void (marked.current = current.current),
    fieldProps: {
      selection: imposed,
      onSelectionChange: ({ nativeEvent }) => void (current.current = nativeEvent.selection),
    },
  };
}
