import type { ReactNode } from 'react';
import { PickerSheet } from '@/components/ui/picker-sheet/picker-sheet';
import type { PickerSheetProps } from '@/components/ui/picker-sheet/picker-sheet.types';
import type { Platform } from '../../library/library.types';
import { searchBy } from '../../library/search';
import { useLibrary } from '../../store/use-library.hook';

const searchPlatforms = searchBy<Platform>((platform) => platform.name);

export function PlatformPicker(
  props: Pick<PickerSheetProps, 'selectedId' | 'onPick' | 'onClose'>,
): ReactNode {
  const platforms = useLibrary((library) => library.platforms);
  return (
    <PickerSheet
      {...props}
      title="Choose a platform"
      optionsFor={(query) =>
        searchPlatforms(platforms, query).map(({ id, name }) => ({ id, label: name }))
      }
    />
  );
}
