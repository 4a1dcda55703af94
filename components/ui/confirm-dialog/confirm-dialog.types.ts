export interface ConfirmDialogProps {
  title: string;
  /** One paragraph each. */
  lines: readonly string[];
  confirmLabel: string;
  cancelLabel?: string;
  /** For an action that destroys nothing. */
  harmless?: boolean;
  /** The dialog closes once this has finished. */
  onConfirm: () => unknown;
  onClose: () => void;
}
