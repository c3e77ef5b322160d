import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { errorCodeOf } from '@/services/api-error';

interface Props {
  error: Error;
  /** What to say when the server does not accept the credentials. */
  refusal: string;
  onRetry: () => void;
}

export function SignInFailure({ error, refusal, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const code = errorCodeOf(error);

  if (code === 'unreachable') {
    return (
      <View className="flex-row gap-2">
        <View className="flex-1">
          <Notice tone="amber" icon={WifiOff} message={t('auth.offline')} />
        </View>
        <Button
          label={t('common.retry')}
          variant="light"
          size="compact"
          onPress={onRetry}
          className="min-w-20"
        />
      </View>
    );
  }
  if (code === 'badCredentials') return <Notice tone="wrong" message={refusal} />;
  const named = code === 'emailTaken' || code === 'throttled';
  return <Notice tone="wrong" message={t(`auth.${named ? code : 'failed'}`)} />;
}
