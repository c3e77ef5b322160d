import { LIMITS } from '@atamakin/models';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabBody } from '@/components/layouts/TabBody';
import { TabScreen } from '@/components/layouts/TabScreen';
import { IconButton } from '@/components/ui/IconButton';
import { StateCard } from '@/components/ui/StateCard';
import { showToast } from '@/components/ui/toast';
import { useNoteActions, useNotes } from '@/hooks/useNotes';
import { NameDialog } from './NameDialog';
import { NoteList } from './NoteList';

export function NotesScreen(): ReactElement {
  const { t } = useTranslation();
  const { collections } = useNotes();
  const { createNote } = useNoteActions();
  const [creating, setCreating] = useState(false);

  function sayTooMany(): void {
    showToast('info', t('notes.tooMany', { limit: LIMITS.noteCollections }));
  }

  function startCreating(): void {
    if (collections.length < LIMITS.noteCollections) setCreating(true);
    else sayTooMany();
  }

  /** Another device can take the last place while the name is being typed. */
  function create(name: string): void {
    if (createNote(name).status === 'limit') sayTooMany();
  }

  return (
    <TabScreen
      title={t('common.tabs.notes')}
      actions={
        <IconButton
          icon={Plus}
          label={t('notes.newNote')}
          onPress={startCreating}
          className="bg-white"
        />
      }
    >
      {collections.length > 0 ? (
        <NoteList />
      ) : (
        <TabBody>
          <StateCard
            icon={NotebookPen}
            tone="violet"
            title={t('notes.list.emptyTitle')}
            message={t('notes.list.emptyMessage')}
            action={{ label: t('notes.list.createFirst'), onPress: startCreating }}
          />
        </TabBody>
      )}
      {creating && (
        <NameDialog
          title={t('notes.newNote')}
          confirmLabel={t('notes.list.create')}
          onSave={create}
          onClose={() => setCreating(false)}
        />
      )}
    </TabScreen>
  );
}
