import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { goBack } from './go-back';

export function BackButton({ onPress = goBack }: { onPress?: () => void }): ReactElement {
  const { t } = useTranslation();
  return <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onPress} />;
}
