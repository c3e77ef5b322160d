import Crosshair from 'lucide-react-native/icons/crosshair';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PieceStylePicker } from '@/components/board/PieceStylePicker';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';

const RULES = [
  { name: 'length', icon: ListOrdered },
  { name: 'check', icon: Crosshair },
  { name: 'rest', icon: Shield },
] as const;

/** Shown once, over a learner's first tsume. */
export function IntroCard({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog title={t('problem.intro.title')} onClose={onClose}>
      <View className="gap-3">
        {RULES.map(({ name, icon }) => (
          <View key={name} className="flex-row items-center gap-3">
            <IconDisc icon={icon} tone="primary" size={36} />
            <Text variant="small" className="flex-1">
              {t(`problem.intro.${name}`)}
            </Text>
          </View>
        ))}
      </View>
      <View className="gap-2">
        <Text variant="label" color="heading">
          {t('problem.intro.pieces')}
        </Text>
        <PieceStylePicker />
      </View>
      <Button label={t('problem.intro.start')} onPress={onClose} />
    </Dialog>
  );
}
