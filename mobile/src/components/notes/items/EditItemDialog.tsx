import type { NoteItem } from '@atamakin/models';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNoteActions } from '@/hooks/useNotes';
import { FormDialog } from '../form/FormDialog';
import { ItemFields } from '../form/ItemFields';
import { useItemForm } from '../form/useNoteForms';

interface Props {
  item: NoteItem;
  onClose: () => void;
}

export function EditItemDialog({ item, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { editItem } = useNoteActions();
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useItemForm(item);
  const save = handleSubmit((values) => {
    // Saving an untouched form would undo an edit that another device made meanwhile.
    if (isDirty) editItem(item.id, values);
    onClose();
  });
  return (
    <FormDialog
      title={t('notes.item.editTitle')}
      confirm={{ label: t('notes.form.save'), onPress: save }}
      hasChanges={isDirty}
      onClose={onClose}
    >
      <ItemFields control={control} />
    </FormDialog>
  );
}
