import { useState, type ReactNode } from 'react';
import { ConfirmDialog } from '@/components/ui/confirm-dialog/confirm-dialog';
import { catchSecondTap } from '@/components/ui/double-tap-shield/double-tap-shield';
import { IconAction } from '@/components/ui/icon-action/icon-action';
import { PageHeader } from '@/components/ui/page-header/page-header';
import { RecordList } from '@/components/ui/record-list/record-list';
import { RecordRow } from '@/components/ui/record-row/record-row';
import { NameDialog } from '@/src/domains/library/components/name-dialog';
import type { Platform } from '@/src/domains/library/library.types';
import { MAX_LENGTH } from '@/src/domains/library/limits';
import { pluralise } from '@/src/domains/library/text';
import {
  activatePlatform,
  activePlatform,
  addPlatform,
  deletePlatform,
  duplicatePlatform,
  renamePlatform,
} from '@/src/domains/platforms/platform.rules';
import { useLibrary, useSave } from '@/src/domains/store/use-library.hook';
import { useRoomCheck } from '@/src/domains/store/use-room-check.hook';
import { useStepCounts } from '@/src/domains/workflows/use-workflow.hook';

export function PlatformsScreen(): ReactNode {
  const save = useSave();
  const platforms = useLibrary((library) => library.platforms);
  const activeId = useLibrary((library) => activePlatform(library)?.id);
  const stepCounts = useStepCounts();
  const ifRoom = useRoomCheck('platforms', platforms.length);
  const [naming, setNaming] = useState<{ platform?: Platform }>();
  const [deleting, setDeleting] = useState<Platform>();

  const itemsIn = ({ id }: Platform): string => pluralise(stepCounts.get(id) ?? 0, 'item');

  function duplicate(id: string): void {
    catchSecondTap();
    void save((library) => duplicatePlatform(library, id));
  }

  function renderPlatform(platform: Platform): ReactNode {
    const { id, name } = platform;
    return (
      <RecordRow
        wraps
        title={name}
        detail={itemsIn(platform)}
        selected={id === activeId}
        onPress={() => save((library) => activatePlatform(library, id))}
      >
        <IconAction
          label={`Rename ${name}`}
          icon="pencil"
          onPress={() => setNaming({ platform })}
        />
        <IconAction
          label={`Duplicate ${name}`}
          icon="duplicate-outline"
          onPress={() => duplicate(id)}
        />
        <IconAction
          label={`Delete ${name}`}
          icon="trash-outline"
          color="danger"
          onPress={() => setDeleting(platform)}
        />
      </RecordRow>
    );
  }

  return (
    <>
      <PageHeader icon="albums" title="Platforms" help="One for each kind of job. Tap to use it." />
      <RecordList
        records={platforms}
        renderRecord={renderPlatform}
        empty={{
          icon: 'albums-outline',
          title: 'No platforms yet',
          help: 'Add one for a job that you do again and again, such as pet care or pool service.',
        }}
        addLabel="Add platform"
        onAdd={() => ifRoom(() => setNaming({}))}
      />
      {naming && (
        <NameDialog
          title={naming.platform ? 'Rename platform' : 'New platform'}
          label="Name"
          maxLength={MAX_LENGTH.platformName}
          initialName={naming.platform?.name}
          edit={(library, name) =>
            naming.platform
              ? renamePlatform(library, naming.platform.id, name)
              : addPlatform(library, name)
          }
          onClose={() => setNaming(undefined)}
        />
      )}
      {deleting && (
        <ConfirmDialog
          title={`Delete "${deleting.name}"?`}
          lines={[
            `Its workflow of ${itemsIn(deleting)} and its typed values go with it. Your scripts and inputs stay.`,
          ]}
          confirmLabel="Delete"
          onConfirm={() => save((library) => deletePlatform(library, deleting.id))}
          onClose={() => setDeleting(undefined)}
        />
      )}
    </>
  );
}
