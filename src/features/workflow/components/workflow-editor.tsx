import { useCallback, useState, type ReactNode } from 'react';
import { EmptyState } from '@/components/ui/empty-state/empty-state';
import { PickerSheet } from '@/components/ui/picker-sheet/picker-sheet';
import { useSave } from '@/src/domains/store/use-library.hook';
import { useSteps } from '@/src/domains/workflows/use-workflow.hook';
import type { Step } from '@/src/domains/workflows/workflow';
import { moveItem, removeItem, renameSection } from '@/src/domains/workflows/workflow.rules';
import { actionsFor, type OnStepAction } from '../step-actions';
import { AddStepBar } from './add-step-bar';
import { SectionDialog } from './section-dialog';
import { SortableSteps } from './sortable-steps/sortable-steps';

export function WorkflowEditor({ platformId }: { platformId: string }): ReactNode {
  const save = useSave();
  const steps = useSteps(platformId);
  const [renaming, setRenaming] = useState<Step>();
  const [menuFor, setMenuFor] = useState<Step>();

  const act: OnStepAction = useCallback(
    (step, action) => {
      const { id } = step.item;
      if (action === 'menu') setMenuFor(step);
      if (action === 'rename') setRenaming(step);
      if (action === 'up') void save((library) => moveItem(library, id, -1));
      if (action === 'down') void save((library) => moveItem(library, id, 1));
      if (action === 'delete') void save((library) => removeItem(library, id));
    },
    [save],
  );

  return (
    <>
      {steps.length > 0 ? (
        <SortableSteps steps={steps} onAction={act} />
      ) : (
        <EmptyState
          icon="list-outline"
          title="Nothing here yet"
          help="Add a section for each stage of the job, then its inputs and scripts."
        />
      )}
      <AddStepBar platformId={platformId} steps={steps} />
      {menuFor && (
        <PickerSheet
          title={menuFor.title}
          optionsFor={() => actionsFor(menuFor)}
          onPick={(action) => act(menuFor, action)}
          onClose={() => setMenuFor(undefined)}
        />
      )}
      {renaming && (
        <SectionDialog
          title="Rename section"
          initialName={renaming.title}
          edit={(library, title) => renameSection(library, renaming.item.id, title)}
          onClose={() => setRenaming(undefined)}
        />
      )}
    </>
  );
}
