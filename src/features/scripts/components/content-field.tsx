import { useState, type ReactNode } from 'react';
import { ActionButton } from '@/components/ui/action-button/action-button';
import type { FieldBinding } from '@/components/ui/form/form.types';
import { Notice } from '@/components/ui/notice/notice';
import { TextField } from '@/components/ui/text-field/text-field';
import { InputForm } from '@/src/domains/inputs/components/input-form';
import { InputPicker } from '@/src/domains/inputs/components/input-picker';
import { lengthCounter, MAX_LENGTH } from '@/src/domains/library/limits';
import { requireRecord } from '@/src/domains/library/records';
import { withPlainLineEnds } from '@/src/domains/library/text';
import { renderScript, unknownTagWarning } from '@/src/domains/rendering/render';
import { tagOf } from '@/src/domains/rendering/tags';
import { useLibrary } from '@/src/domains/store/use-library.hook';
import { useInsertAtCursor } from '../hooks/use-insert-at-cursor.hook';

export function ContentField(content: FieldBinding): ReactNode {
  const inputs = useLibrary((library) => library.inputs);
  const { fieldProps, markCursor, insert } = useInsertAtCursor(content);
  const [overlay, setOverlay] = useState<'picker' | 'newInput'>();
  const closeOverlay = (): void => setOverlay(undefined);
  const { unknown } = renderScript(content.value, inputs, {});

  function openPicker(): void {
    markCursor();
    setOverlay('picker');
  }

  return (
    <>
      <TextField
        {...content}
        {...fieldProps}
        multiline
        label="Content"
        counter={lengthCounter(withPlainLineEnds(content.value), MAX_LENGTH.content)}
      />
      <ActionButton label="Insert input" icon="add" kind="tinted" onPress={openPicker} />
      {unknown.map((name) => (
        <Notice key={name} text={unknownTagWarning(name)} />
      ))}
      {overlay === 'picker' && (
        <InputPicker
          inputs={inputs}
          empty={{
            icon: 'create-outline',
            title: 'No inputs yet',
            help: 'An input is a detail that changes from job to job. Your script waits while you make one.',
            action: { label: 'Create an input', onPress: () => setOverlay('newInput') },
          }}
          onPick={(id) => insert(tagOf(requireRecord(inputs, id).placeholder))}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'newInput' && <InputForm onClose={() => setOverlay('picker')} />}
    </>
  );
}
