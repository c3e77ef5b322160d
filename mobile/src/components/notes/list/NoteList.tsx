import type { NoteCollection } from '@atamakin/models';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';
import useLatestCallback from 'use-latest-callback';
import { TAB_CONTENT_PADDING } from '@/components/layouts/TabScreen';
import { useNoteActions, useNotes } from '@/hooks/useNotes';
import { commandsAt, type NoteCommand } from './commands';
import { DeleteNoteDialog } from './DeleteNoteDialog';
import { NameDialog } from './NameDialog';
import { NoteCard } from './NoteCard';
import { NoteMenu } from './NoteMenu';

export function NoteList(): ReactElement {
  const { t } = useTranslation();
  const { collections, itemsOf } = useNotes();
  const { renameNote, reorderNotes } = useNoteActions();
  const [menuNoteId, setMenuNoteId] = useState<string | null>(null);
  const [renaming, setRenaming] = useState<NoteCollection | null>(null);
  const [deleting, setDeleting] = useState<NoteCollection | null>(null);
  const ids = collections.map(({ id }) => id);
  const menuNote = collections.find(({ id }) => id === menuNoteId);

  function move(from: number, to: number): void {
    reorderNotes(reorderItems(ids, from, to));
    AccessibilityInfo.announceForAccessibility(
      t('notes.list.moved', { place: to + 1, total: ids.length }),
    );
  }

  const run = useLatestCallback((note: NoteCollection, command: NoteCommand) => {
    const index = ids.indexOf(note.id);
    if (command === 'rename') setRenaming(note);
    if (command === 'moveUp') move(index, index - 1);
    if (command === 'moveDown') move(index, index + 1);
    if (command === 'delete') setDeleting(note);
  });

  return (
    <>
      <ReorderableList
        data={[...collections]}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <NoteCard
            note={item}
            items={itemsOf(item.id)}
            index={index}
            total={ids.length}
            onCommand={run}
            onMenu={setMenuNoteId}
          />
        )}
        onReorder={({ from, to }) => move(from, to)}
        contentContainerStyle={TAB_CONTENT_PADDING}
      />
      {menuNote && (
        <NoteMenu
          name={menuNote.name}
          commands={commandsAt(ids.indexOf(menuNote.id), ids.length)}
          onCommand={(command) => run(menuNote, command)}
          onClose={() => setMenuNoteId(null)}
        />
      )}
      {renaming && (
        <NameDialog
          title={t('notes.list.renameTitle')}
          confirmLabel={t('notes.form.save')}
          initialName={renaming.name}
          onSave={(name) => renameNote(renaming.id, name)}
          onClose={() => setRenaming(null)}
        />
      )}
      {deleting && <DeleteNoteDialog note={deleting} onClose={() => setDeleting(null)} />}
    </>
  );
}
