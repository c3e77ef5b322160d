import { LIMITS, noteTagSchema } from '@atamakin/models';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Segments } from '@/components/ui/Segments';
import { CountedField } from './CountedField';
import type { ItemValues } from './useNoteForms';

export function ItemFields({ control }: { control: Control<ItemValues> }): ReactElement {
  const { t } = useTranslation();
  const tag = useController({ control, name: 'tag' });
  const memo = useController({ control, name: 'memo' });
  return (
    <>
      <Segments
        choices={noteTagSchema.options.map((value) => ({ value, label: t(`notes.tags.${value}`) }))}
        value={tag.field.value}
        onChange={tag.field.onChange}
      />
      <CountedField
        ref={memo.field.ref}
        label={t('notes.form.memo')}
        placeholder={t('notes.form.memoPrompt')}
        limit={LIMITS.memoLength}
        invalid={memo.fieldState.invalid}
        value={memo.field.value}
        onChangeText={memo.field.onChange}
        multiline
      />
    </>
  );
}
