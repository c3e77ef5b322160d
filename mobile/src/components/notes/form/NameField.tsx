import { LIMITS } from '@atamakin/models';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CountedField } from './CountedField';
import type { NameValues } from './useNoteForms';

interface Props {
  control: Control<NameValues>;
  autoFocus: boolean;
  onSubmit: () => void;
}

export function NameField({ control, autoFocus, onSubmit }: Props): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'name' });
  return (
    <CountedField
      ref={field.ref}
      label={t('notes.form.name')}
      placeholder={t('notes.form.nameExample')}
      limit={LIMITS.noteNameLength}
      invalid={fieldState.invalid}
      value={field.value}
      onChangeText={field.onChange}
      autoFocus={autoFocus}
      selectTextOnFocus={!fieldState.isDirty}
      enterKeyHint="done"
      submitBehavior="submit"
      onSubmitEditing={onSubmit}
    />
  );
}
