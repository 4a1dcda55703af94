import { useCallback, useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { PageHeader } from '@/components/ui/page-header/page-header';
import { RecordList } from '@/components/ui/record-list/record-list';
import { EditableRow } from '@/components/ui/record-row/editable-row';
import { SearchField } from '@/components/ui/search-field/search-field';
import type { Script } from '@/src/domains/library/library.types';
import { openingWords, searchScripts } from '@/src/domains/scripts/script-listing';
import { useLibrary } from '@/src/domains/store/use-library.hook';
import { useRoomCheck } from '@/src/domains/store/use-room-check.hook';
import { DeleteScriptDialog } from '../components/delete-script-dialog';
import { ScriptEditor } from '../components/script-editor';

export function ScriptsScreen(): ReactNode {
  const scripts = useLibrary((library) => library.scripts);
  const ifRoom = useRoomCheck('scripts', scripts.length);
  const [editing, setEditing] = useState<{ script?: Script }>();
  const [deleting, setDeleting] = useState<Script>();
  const [query, setQuery] = useState('');
  // The typed key shows first, and the list follows.
  const settledQuery = useDeferredValue(query);
  const matches = useMemo(() => searchScripts(scripts, settledQuery), [scripts, settledQuery]);

  const renderRow = useCallback(
    (script: Script) => (
      <EditableRow
        name={script.buttonTitle}
        detail={openingWords(script)}
        onEdit={() => setEditing({ script })}
        onDelete={() => setDeleting(script)}
      />
    ),
    [],
  );

  function beginScript(): void {
    // A search would hide the new script.
    setQuery('');
    setEditing({});
  }

  return (
    <>
      <PageHeader icon="document-text" title="Scripts" help="The wording behind each button.">
        {scripts.length > 0 && (
          <SearchField label="Search scripts" value={query} onChangeText={setQuery} />
        )}
      </PageHeader>
      <RecordList
        records={scripts}
        shown={matches}
        renderRecord={renderRow}
        empty={{
          icon: 'document-text-outline',
          title: 'No scripts yet',
          help: 'Write a message once, and send it on every job.',
        }}
        addLabel="Add script"
        onAdd={() => ifRoom(beginScript)}
      />
      {editing && <ScriptEditor script={editing.script} onClose={() => setEditing(undefined)} />}
      {deleting && <DeleteScriptDialog script={deleting} onClose={() => setDeleting(undefined)} />}
    </>
  );
}
