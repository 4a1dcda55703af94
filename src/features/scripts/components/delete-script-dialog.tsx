import type { ReactNode } from 'react';
import { ConfirmDialog } from '@/components/ui/confirm-dialog/confirm-dialog';
import type { Script } from '@/src/domains/library/library.types';
import { quoteAll } from '@/src/domains/library/text';
import { deleteScript } from '@/src/domains/scripts/script.rules';
import { useSave } from '@/src/domains/store/use-library.hook';
import { useWorkflowNames } from '@/src/domains/workflows/use-workflow.hook';

interface DeleteScriptDialogProps {
  script: Script;
  onClose: () => void;
}

export function DeleteScriptDialog({ script, onClose }: DeleteScriptDialogProps): ReactNode {
  const save = useSave();
  const workflows = useWorkflowNames('script', script.id);

  return (
    <ConfirmDialog
      title={`Delete "${script.buttonTitle}"?`}
      lines={[
        workflows.length > 0
          ? `Its button goes from ${quoteAll(workflows)}.`
          : 'No workflow uses it.',
        'This cannot be undone.',
      ]}
      confirmLabel="Delete"
      onConfirm={() => save((library) => deleteScript(library, script.id))}
      onClose={onClose}
    />
  );
}
