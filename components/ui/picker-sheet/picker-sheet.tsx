import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSingleRun } from '@/hooks/use-single-run.hook';
import { AppText } from '../app-text/app-text';
import { EmptyState } from '../empty-state/empty-state';
import { Icon } from '../icon/icon';
import { inPortal } from '../overlay/in-portal';
import { SearchField } from '../search-field/search-field';
import { Sheet } from '../sheet/sheet';
import { Tappable } from '../tappable/tappable';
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
    <Tappable
      label={item.label}
      selected={selectedId === undefined ? undefined : item.id === selectedId}
      style={styles.option}
      onPress={() => pick(item.id)}
    >
      <View style={styles.words}>
        <AppText variant="strong" color={item.id === selectedId ? 'primary' : 'text'}>
          {item.label}
        </AppText>
        {item.detail !== undefined && (
          <AppText variant="help" color="quiet" numberOfLines={1}>
            {item.detail}
          </AppText>
        )}
      </View>
      {item.id === selectedId && <Icon name="checkmark" />}
    </Tappable>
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
