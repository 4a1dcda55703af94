import { useMemo, useState, type ReactElement } from 'react';
import { useSingleRun } from '@/hooks/use-single-run.hook';
import { AppText } from '../app-text/app-text';
import { EmptyState } from '../empty-state/empty-state';
import { ListEntry } from '../list-entry/list-entry';
import { inPortal } from '../overlay/in-portal';
import { SearchField } from '../search-field/search-field';
import { Sheet } from '../sheet/sheet';
import { useStyles } from './picker-sheet.styles';
import type { PickerOption, PickerSheetProps } from './picker-sheet.types';

const SCREENFUL = 14;

export const PickerSheet = inPortal(function PickerSheet({
  title,
  optionsFor,
  selectedId,
  empty,
  onPick,
  onClose,
}: PickerSheetProps) {
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const options = useMemo(() => optionsFor(query), [optionsFor, query]);
  const pick = useSingleRun((id: string) => {
    onClose();
    onPick(id);
    return true;
  });

  const renderOption = ({ item }: { item: PickerOption }): ReactElement => (
    <ListEntry
      title={item.label}
      detail={item.detail}
      selected={selectedId === undefined ? undefined : item.id === selectedId}
      onPress={() => pick(item.id)}
    />
  );

  const isSearchable = query !== '' || options.length > SCREENFUL;
  const nothingFound = (
    <AppText color="quiet" style={styles.nothingFound}>
      Nothing matches your search.
    </AppText>
  );

  return (
    <Sheet
      title={title}
      onClose={onClose}
      header={isSearchable && <SearchField label="Search" value={query} onChangeText={setQuery} />}
      list={{
        data: options,
        renderItem: renderOption,
        initialNumToRender: SCREENFUL,
        windowSize: 7,
        ListEmptyComponent: empty && query === '' ? <EmptyState {...empty} /> : nothingFound,
      }}
    />
  );
});
