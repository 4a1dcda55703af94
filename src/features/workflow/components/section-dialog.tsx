import type { ReactNode } from 'react';
import { NameDialog, type NameDialogProps } from '@/src/domains/library/components/name-dialog';
import { MAX_LENGTH } from '@/src/domains/library/limits';

export function SectionDialog(props: Omit<NameDialogProps, 'label' | 'maxLength'>): ReactNode {
  return <NameDialog {...props} label="Section title" maxLength={MAX_LENGTH.sectionTitle} />;
}
