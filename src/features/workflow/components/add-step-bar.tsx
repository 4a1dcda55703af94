import { useState, type ReactNode } from 'react';
import { ActionButton } from '@/components/ui/action-button/action-button';
import { ActionRow } from '@/components/ui/action-row/action-row';
import { PickerSheet } from '@/components/ui/picker-sheet/picker-sheet';
import type { PickerOption } from '@/components/ui/picker-sheet/picker-sheet.types';
import { useTabs } from '@/src/config/use-tabs.hook';
import { InputPicker } from '@/src/domains/inputs/components/input-picker';
import type { Script } from '@/src/domains/library/library.types';
import { openingWords, searchScripts } from '@/src/domains/scripts/script-listing';
import { useLibrary, useSave } from '@/src/domains/store/use-library.hook';
import { useRoomCheck } from '@/src/domains/store/use-room-check.hook';
import { inputsIn, type Step } from '@/src/domains/workflows/workflow';
import { addInputItem, addScriptItem, addSection } from '@/src/domains/workflows/workflow.rules';
import { SectionDialog } from './section-dialog';

interface AddStepBarProps {
  platformId: string;
  steps: readonly Step[];
}

const KINDS = [
  ['section', 'Section'],
  ['input', 'Input'],
  ['script', 'Script'],
] as const;

/** The user's own scripts come first, newest on top: that is usually the one to add. */
function scriptOptions(scripts: readonly Script[]): PickerOption[] {
  const own = scripts.filter((script) => !script.isSeed).reverse();
  return [...own, ...scripts.filter((script) => script.isSeed)].map((script) => ({
    id: script.id,
    label: script.buttonTitle,
    detail: openingWords(script),
  }));
}

export function AddStepBar({ platformId, steps }: AddStepBarProps): ReactNode {
  const save = useSave();
  const tabs = useTabs();
  const inputs = useLibrary((library) => library.inputs);
  const scripts = useLibrary((library) => library.scripts);
  const ifRoom = useRoomCheck('items', steps.length);
  const [adding, setAdding] = useState<Step['kind']>();
  const close = (): void => setAdding(undefined);
  const alreadyShown = inputsIn(steps);

  function leaveFor(tab: 'Inputs' | 'Scripts'): void {
    close();
    tabs.navigate(tab);
  }

  return (
    <ActionRow pinned>
      {KINDS.map(([kind, text]) => (
        <ActionButton
          key={kind}
          label={`Add ${kind}`}
          text={text}
          icon="add"
          grow={1}
          onPress={() => ifRoom(() => setAdding(kind))}
        />
      ))}
      {adding === 'section' && (
        <SectionDialog
          title="New section"
          edit={(library, title) => addSection(library, platformId, title)}
          onClose={close}
        />
      )}
      {adding === 'input' && (
        <InputPicker
          inputs={inputs.filter((input) => !alreadyShown.includes(input))}
          empty={{
            icon: 'create-outline',
            title: inputs.length > 0 ? 'Every input is already here' : 'No inputs yet',
            help: 'Make a new one on the Inputs tab, then add it here.',
            action: { label: 'Go to Inputs', onPress: () => leaveFor('Inputs') },
          }}
          onPick={(id) => save((library) => addInputItem(library, platformId, id))}
          onClose={close}
        />
      )}
      {adding === 'script' && (
        <PickerSheet
          title="Choose a script"
          optionsFor={(query) => scriptOptions(searchScripts(scripts, query))}
          empty={{
            icon: 'document-text-outline',
            title: 'No scripts yet',
            help: 'Write one on the Scripts tab, then add it here.',
            action: { label: 'Go to Scripts', onPress: () => leaveFor('Scripts') },
          }}
          onPick={(id) => save((library) => addScriptItem(library, platformId, id))}
          onClose={close}
        />
      )}
    </ActionRow>
  );
}
