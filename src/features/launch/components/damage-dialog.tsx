import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { ConfirmDialog } from '@/components/ui/confirm-dialog/confirm-dialog';
import { addStarterSet } from '@/src/domains/starter-set/starter-set.rules';
import type { DocumentName } from '@/src/domains/store/documents';
import { useLibraryStore } from '@/src/domains/store/use-library.hook';

const DOCUMENT_WORDS: Record<DocumentName, string> = {
  platforms: 'platforms',
  inputs: 'inputs',
  scripts: 'scripts',
  workflowItems: 'workflows',
  session: 'typed values',
  meta: 'settings',
};

export function DamageDialog(): ReactNode {
  const store = useLibraryStore();
  const { save, acknowledgeDamage } = store.getState();
  const damaged = useStore(store, (state) => state.damaged);
  if (damaged.length === 0) return null;

  return (
    <ConfirmDialog
      harmless
      title="Some saved data was damaged"
      lines={[
        `These could not be read in full: ${damaged.map((name) => DOCUMENT_WORDS[name]).join(', ')}.`,
        'A backup copy is kept on this device, and everything that could be read is still here.',
      ]}
      confirmLabel="Restore starter set"
      cancelLabel="Carry on"
      onConfirm={() => save(addStarterSet)}
      onClose={acknowledgeDamage}
    />
  );
}
