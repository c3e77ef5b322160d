import { LIMITS, type Credentials } from '@atamakin/models';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { colors } from '@/configs/theme';

const LENGTH = { min: LIMITS.passwordMinLength, max: LIMITS.passwordMaxLength };

interface Props {
  control: Control<Credentials>;
  isNew: boolean;
  onSubmit: () => void;
}

export function PasswordField({ control, isNew, onSubmit }: Props): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'password' });
  const [shown, setShown] = useState(false);
  return (
    <Field
      ref={field.ref}
      label={t('auth.password')}
      help={isNew ? t('auth.passwordHelp', LENGTH) : undefined}
      error={fieldState.invalid ? t('auth.passwordLength', LENGTH) : undefined}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      secureTextEntry={!shown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="done"
      onSubmitEditing={onSubmit}
      trailing={
        <IconButton
          icon={shown ? EyeOff : Eye}
          label={t(shown ? 'auth.hidePassword' : 'auth.showPassword')}
          color={colors.muted}
          onPress={() => setShown(!shown)}
          className="mr-1"
        />
      }
    />
  );
}
