import { useState, type ReactNode } from 'react';
import { PageHeader } from '@/components/ui/page-header/page-header';
import { RecordList } from '@/components/ui/record-list/record-list';
import { EditableRow } from '@/components/ui/record-row/editable-row';
import { InputForm } from '@/src/domains/inputs/components/input-form';
import type { InputField } from '@/src/domains/library/library.types';
import { pluralise } from '@/src/domains/library/text';
import { tagOf } from '@/src/domains/rendering/tags';
import { useLibrary } from '@/src/domains/store/use-library.hook';
import { useRoomCheck } from '@/src/domains/store/use-room-check.hook';
import { useWorkflowCountsOfInputs } from '@/src/domains/workflows/use-workflow.hook';
import { DeleteInputDialog } from '../components/delete-input-dialog';

export function InputsScreen(): ReactNode {
  const inputs = useLibrary((library) => library.inputs);
  const workflowCounts = useWorkflowCountsOfInputs();
  const ifRoom = useRoomCheck('inputs', inputs.length);
  const [editing, setEditing] = useState<{ input?: InputField }>();
  const [deleting, setDeleting] = useState<InputField>();

  return (
    <>
      <PageHeader icon="create" title="Inputs" help="The details that change from job to job." />
      <RecordList
        records={inputs}
        renderRecord={(input) => (
          <EditableRow
            name={input.placeholder}
            title={tagOf(input.placeholder)}
            detail={`Used in ${pluralise(workflowCounts.get(input.id) ?? 0, 'workflow')}`}
            onEdit={() => setEditing({ input })}
            onDelete={() => setDeleting(input)}
          />
        )}
        empty={{
          icon: 'create-outline',
          title: 'No inputs yet',
          help: "Add one for each detail that changes, such as the customer's name.",
        }}
        addLabel="Add input"
        onAdd={() => ifRoom(() => setEditing({}))}
      />
      {editing && <InputForm input={editing.input} onClose={() => setEditing(undefined)} />}
      {deleting && <DeleteInputDialog input={deleting} onClose={() => setDeleting(undefined)} />}
    </>
  );
}
