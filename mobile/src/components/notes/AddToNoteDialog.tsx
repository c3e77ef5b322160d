import { LIMITS, type NoteCollection, type NoteTag } from '@atamakin/models';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { showToast } from '@/components/ui/toast';
import { useNoteActions, useNotes } from '@/hooks/useNotes';
import { FormDialog } from './form/FormDialog';
import { ItemFields } from './form/ItemFields';
import { NameField } from './form/NameField';
import { useItemForm, useNameForm, type ItemValues } from './form/useNoteForms';
import { NoteChoices, type Refusal } from './NoteChoices';

interface Props {
  problemId: string;
  suggestedTag: NoteTag;
  onClose: () => void;
}

/** A tap on a note adds the problem to it. A user with no notes is offered a first one, ready named. */
export function AddToNoteDialog({ problemId, suggestedTag, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { collections } = useNotes();
  const { createNote, addItem } = useNoteActions();
  const isFirst = collections.length === 0;
  const [wantsNew, setWantsNew] = useState(false);
  const [refusal, setRefusal] = useState<Refusal>();
  const nameForm = useNameForm(isFirst ? t('notes.add.firstName') : '');
  const itemForm = useItemForm({ tag: suggestedTag, memo: '' });
  const typed = { ...nameForm.formState.dirtyFields, ...itemForm.formState.dirtyFields };
  const hasRoom = collections.length < LIMITS.noteCollections;
  const naming = isFirst || (wantsNew && hasRoom);

  function add(note: NoteCollection, values: ItemValues): void {
    const { status } = addItem(note.id, { ...values, problemId });
    if (status === 'added') {
      onClose();
      showToast('success', t('notes.add.added', { name: note.name }));
    } else {
      const reason = t(`notes.add.${status}`, { limit: LIMITS.itemsPerNote });
      setRefusal({ noteId: note.id, reason });
      AccessibilityInfo.announceForAccessibility(reason);
    }
  }

  function createAndAdd(name: string, values: ItemValues): void {
    const result = createNote(name);
    if (result.status === 'created') add(result.note, values);
  }

  const submitNew = nameForm.handleSubmit(({ name }) =>
    itemForm.handleSubmit((values) => createAndAdd(name, values))(),
  );

  return (
    <FormDialog
      title={t('notes.add.title')}
      confirm={
        naming
          ? { label: t('notes.add.createAndAdd'), onPress: submitNew }
          : { label: t('notes.newNote'), variant: 'light', onPress: () => setWantsNew(true) }
      }
      hasChanges={Boolean(typed.name || typed.memo)}
      onClose={onClose}
      onBack={naming && !isFirst ? () => setWantsNew(false) : undefined}
    >
      {naming && <NameField control={nameForm.control} autoFocus={!isFirst} onSubmit={submitNew} />}
      <ItemFields control={itemForm.control} />
      {!naming && (
        <NoteChoices
          problemId={problemId}
          refusal={refusal}
          onChoose={(note) => itemForm.handleSubmit((values) => add(note, values))()}
        />
      )}
      {wantsNew && !hasRoom && (
        <Notice tone="amber" message={t('notes.tooMany', { limit: LIMITS.noteCollections })} />
      )}
    </FormDialog>
  );
}
