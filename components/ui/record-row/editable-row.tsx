import type { ReactNode } from 'react';
import { IconAction } from '../icon-action/icon-action';
import { RecordRow } from './record-row';

interface EditableRowProps {
  /** What the pencil and the trash call the record. */
  name: string;
  title?: string;
  detail: string;
  onEdit: () => void;
  onDelete: () => void;
}

export function EditableRow({
  name,
  title = name,
  detail,
  onEdit,
  onDelete,
}: EditableRowProps): ReactNode {
  return (
    <RecordRow title={title} detail={detail} onPress={onEdit}>
      <IconAction label={`Edit ${name}`} icon="pencil" onPress={onEdit} />
      <IconAction label={`Delete ${name}`} icon="trash-outline" color="danger" onPress={onDelete} />
    </RecordRow>
  );
}
