import { credentialsSchema, type Credentials } from '@atamakin/models';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { BackButton } from '@/components/layouts/BackButton';
import { GradientScreen } from '@/components/layouts/GradientScreen';
import { ScrollBody } from '@/components/layouts/ScrollBody';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/useAccount';
import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';
import { SignInFailure } from './SignInFailure';

function CredentialsScreen({ action }: { action: 'signUp' | 'signIn' }): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const { mutate, error, isPending } = useMutation({ mutationFn: account[action] });
  const { control, handleSubmit, setFocus, formState } = useForm<Credentials>({
    resolver: standardSchemaResolver(credentialsSchema),
    defaultValues: { email: '', password: '' },
    mode: 'onTouched',
  });
  const submit = handleSubmit((credentials) => {
    Keyboard.dismiss();
    mutate(credentials);
  });

  return (
    <GradientScreen>
      <View className="px-1 pt-1">
        <BackButton />
      </View>
      <ScrollBody>
        <Text role="heading" variant="title" color="heading">
          {t(`auth.${action}Title`)}
        </Text>
        <Card className="gap-4">
          <EmailField control={control} onNext={() => setFocus('password')} />
          <PasswordField control={control} isNew={action === 'signUp'} onSubmit={submit} />
        </Card>
        {error && (
          <SignInFailure error={error} refusal={t('auth.badCredentials')} onRetry={submit} />
        )}
        <Button
          label={t(`auth.${action}`)}
          disabled={!formState.isValid}
          busy={isPending}
          onPress={submit}
          className="mt-auto"
        />
      </ScrollBody>
    </GradientScreen>
  );
}

export function SignUpScreen(): ReactElement {
  return <CredentialsScreen action="signUp" />;
}

export function SignInScreen(): ReactElement {
  return <CredentialsScreen action="signIn" />;
}
