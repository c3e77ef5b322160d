import type { NoteCollection } from '@atamakin/models';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useNoteActions, useNotes } from '@/hooks/useNotes';

interface Props {
  note: NoteCollection;
  onClose: () => void;
}

export function DeleteNoteDialog({ note: { id, name }, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { deleteNote } = useNoteActions();
  const count = useNotes().itemsOf(id).length;

  function confirm(): void {
    deleteNote(id);
    onClose();
  }

  return (
    <ConfirmDialog
      title={t('notes.list.deleteTitle')}
      message={
        count === 0
          ? t('notes.list.deleteEmpty', { name })
          : t('notes.list.deleteMessage', { name, count })
      }
      confirmLabel={t('notes.list.actions.delete')}
      onConfirm={confirm}
      onCancel={onClose}
    />
  );
}
