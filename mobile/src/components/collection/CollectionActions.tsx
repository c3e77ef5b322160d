import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import Timer from 'lucide-react-native/icons/timer';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Footer } from '@/components/layouts/Footer';
import { openPaywall } from '@/components/paywall/open-paywall';
import { Button } from '@/components/ui/Button';

const DRILLS = [
  { mode: 'timeAttack', path: 'time-attack', icon: Timer },
  { mode: 'flash', path: 'flash', icon: Zap },
] as const;

interface Props {
  collectionId: string;
  locked: boolean;
  onSolve: () => void;
}

export function CollectionActions({ collectionId, locked, onSolve }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Footer className="border-t border-line bg-white">
      <Button label={t('library.solveInOrder')} icon={Play} onPress={onSolve} />
      <View className="flex-row gap-2">
        {DRILLS.map(({ mode, path, icon }) => (
          <Button
            key={mode}
            label={t(`common.modes.${mode}`)}
            icon={locked ? Lock : icon}
            variant="light"
            size="compact"
            onPress={locked ? openPaywall : () => router.navigate(`/${path}/${collectionId}`)}
            className="flex-1"
          />
        ))}
      </View>
    </Footer>
  );
}
