import { useSingleRun } from '@/hooks/use-single-run.hook';
import { ActionButton } from '../action-button/action-button';
import { AppText } from '../app-text/app-text';
import { DialogFrame } from '../dialog-frame/dialog-frame';
import { inPortal } from '../overlay/in-portal';
import type { ConfirmDialogProps } from './confirm-dialog.types';

export const ConfirmDialog = inPortal(function ConfirmDialog({
  title,
  lines,
  confirmLabel,
  cancelLabel = 'Cancel',
  harmless,
  onConfirm,
  onClose,
}: ConfirmDialogProps) {
  const confirm = useSingleRun(async () => {
    await onConfirm();
    onClose();
    return true;
  });

  return (
    <DialogFrame
      title={title}
      onClose={onClose}
      actions={
        <>
          <ActionButton label={cancelLabel} kind="outlined" grow={1} onPress={onClose} />
          <ActionButton
            label={confirmLabel}
            kind={harmless ? 'filled' : 'danger'}
            grow={1}
            onPress={confirm}
          />
        </>
      }
    >
      {lines.map((line) => (
        <AppText key={line} color="quiet">
          {line}
        </AppText>
      ))}
    </DialogFrame>
  );
});
