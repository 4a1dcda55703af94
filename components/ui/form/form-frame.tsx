import { useState, type ReactNode } from 'react';
import { ActionButton } from '../action-button/action-button';
import { ConfirmDialog } from '../confirm-dialog/confirm-dialog';
import { DialogFrame } from '../dialog-frame/dialog-frame';
import { PageFrame } from '../page-frame/page-frame';
import type { FormControls } from './form.types';

interface FormFrameProps {
  title: string;
  form: FormControls;
  fullScreen?: boolean;
  children: ReactNode;
}

/** Save and Cancel around a form's fields. Every way of leaving asks before text is lost. */
export function FormFrame({ title, form, fullScreen, children }: FormFrameProps): ReactNode {
  const [isAsking, setIsAsking] = useState(false);
  const leave = form.isChanged ? () => setIsAsking(true) : form.close;
  const Frame = fullScreen ? PageFrame : DialogFrame;

  return (
    <>
      <Frame
        title={title}
        onClose={leave}
        actions={
          <>
            <ActionButton label="Cancel" kind="outlined" grow={1} onPress={leave} />
            <ActionButton label="Save" grow={1} onPress={form.submit} />
          </>
        }
      >
        {children}
      </Frame>
      {isAsking && (
        <ConfirmDialog
          title="Discard changes?"
          lines={['What you typed here has not been saved.']}
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={form.close}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
