import type { ReactNode } from 'react';
import { ConfirmDialog } from '@/components/ui/confirm-dialog/confirm-dialog';
import { deleteInput, scriptsUsing } from '@/src/domains/inputs/input.rules';
import type { InputField } from '@/src/domains/library/library.types';
import { pluralise, quoteAll } from '@/src/domains/library/text';
import { tagOf } from '@/src/domains/rendering/tags';
import { useLibrary, useSave } from '@/src/domains/store/use-library.hook';
import { useWorkflowNames } from '@/src/domains/workflows/use-workflow.hook';

interface DeleteInputDialogProps {
  input: InputField;
  onClose: () => void;
}

export function DeleteInputDialog({ input, onClose }: DeleteInputDialogProps): ReactNode {
  const save = useSave();
  const scripts = useLibrary((library) => library.scripts);
  const titles = scriptsUsing(scripts, input).map((script) => script.buttonTitle);
  const workflows = useWorkflowNames('input', input.id);

  return (
    <ConfirmDialog
      title={`Delete ${tagOf(input.placeholder)}?`}
      lines={[
        workflows.length > 0
          ? `Its field and typed values go from ${pluralise(workflows.length, 'workflow')}: ${quoteAll(workflows)}.`
          : 'No workflow shows it.',
        titles.length > 0
          ? `Its tag stays, unfilled, in ${pluralise(titles.length, 'script')}: ${quoteAll(titles)}.`
          : 'No script uses it.',
      ]}
      confirmLabel="Delete"
      onConfirm={() => save((library) => deleteInput(library, input.id))}
      onClose={onClose}
    />
  );
}
