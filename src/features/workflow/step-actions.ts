import type { PickerOption } from '@/components/ui/picker-sheet/picker-sheet.types';
import type { Step } from '@/src/domains/workflows/workflow';

/** Takes the id of one of the actions below, or "menu" to offer them all. */
export type OnStepAction = (step: Step, action: string) => void;

/** What drag and swipe do, for a menu and for a screen reader's own list of actions. */
export function actionsFor(step: Step): PickerOption[] {
  return [
    { id: 'up', label: 'Move up' },
    { id: 'down', label: 'Move down' },
    ...(step.kind === 'section' ? [{ id: 'rename', label: 'Rename' }] : []),
    { id: 'delete', label: 'Delete' },
  ];
}
