import type { Credentials } from '@atamakin/models';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/ui/Field';

interface Props {
  control: Control<Credentials>;
  onNext: () => void;
}

export function EmailField({ control, onNext }: Props): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'email' });
  return (
    <Field
      label={t('auth.email')}
      error={fieldState.invalid ? t('auth.emailInvalid') : undefined}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="next"
      submitBehavior="submit"
      onSubmitEditing={onNext}
    />
  );
}
