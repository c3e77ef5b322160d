import { countCharacters } from '@atamakin/models';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/ui/Field';

interface Props extends ComponentProps<typeof Field> {
  value: string;
  limit: number;
  invalid: boolean;
}

/** It has no `maxLength`, which would cut pasted text short and count an emoji as two. */
export function CountedField({ limit, invalid, ...props }: Props): ReactElement {
  const { t } = useTranslation();
  const length = countCharacters(props.value.trim());

  function fault(): string {
    if (length === 0) return t('notes.form.nameMissing');
    if (length > limit) return t('notes.form.tooLong', { length, limit });
    return t('notes.form.unstorable');
  }

  return (
    <Field
      {...props}
      help={length >= limit / 2 ? t('notes.form.length', { length, limit }) : undefined}
      error={invalid ? fault() : undefined}
    />
  );
}
