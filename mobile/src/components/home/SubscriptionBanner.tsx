import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { openPaywall } from '@/components/paywall/open-paywall';
import { Gradient } from '@/components/ui/Gradient';
import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/configs/theme';

export function SubscriptionBanner(): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable onPress={openPaywall} className="overflow-hidden rounded-feature">
      <Gradient name="premium" horizontal />
      <View className="flex-row items-center gap-3 p-4">
        <IconDisc icon={Crown} tone="amber" />
        <View className="flex-1">
          <Text variant="button" color="white">
            {t('home.bannerTitle')}
          </Text>
          <Text variant="small" color="white">
            {t('home.bannerMessage')}
          </Text>
        </View>
        <ChevronRight size={22} color={colors.white} />
      </View>
    </Touchable>
  );
}
