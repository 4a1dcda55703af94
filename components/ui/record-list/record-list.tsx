import type { ReactNode } from 'react';
import { useRevealAdded } from '@/hooks/use-reveal-added.hook';
import { ActionButton } from '../action-button/action-button';
import { ActionRow } from '../action-row/action-row';
import { EmptyState, type EmptyStateProps } from '../empty-state/empty-state';
import { LongList, type LongListHandle } from '../long-list/long-list';

interface RecordListProps<T> {
  records: T[];
  /** Those that match a search, if the page has one. */
  shown?: T[];
  renderRecord: (record: T) => ReactNode;
  empty: Omit<EmptyStateProps, 'action'>;
  addLabel: string;
  onAdd: () => void;
}

export function RecordList<T extends { id: string }>({
  records,
  shown = records,
  renderRecord,
  empty,
  addLabel,
  onAdd,
}: RecordListProps<T>): ReactNode {
  const list = useRevealAdded<LongListHandle>(records.length);
  const add = { label: addLabel, icon: 'add', onPress: onAdd } as const;

  if (records.length === 0) return <EmptyState {...empty} action={add} />;
  return (
    <>
      {shown.length === 0 ? (
        <EmptyState icon="search" title="Nothing found" help="Try fewer words, or other ones." />
      ) : (
        <LongList
          ref={list}
          data={shown}
          extraData={renderRecord}
          keyExtractor={(record) => record.id}
          renderItem={({ item }) => renderRecord(item)}
        />
      )}
      <ActionRow pinned>
        <ActionButton {...add} grow={1} />
      </ActionRow>
    </>
  );
}
