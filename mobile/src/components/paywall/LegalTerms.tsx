import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAdapters } from '@/adapters';
import { openLink } from '@/components/ui/open-link';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

export function LegalTerms(): ReactElement {
  const { t } = useTranslation();
  const { termsUrl, privacyUrl } = useAdapters();
  const links = [
    { label: t('paywall.terms'), url: termsUrl },
    { label: t('paywall.privacy'), url: privacyUrl },
  ];
  return (
    <View>
      <Text variant="small" color="muted" className="text-center">
        {t('paywall.renewal')}
      </Text>
      <View className="flex-row flex-wrap justify-center">
        {links.map(({ label, url }) => (
          <Touchable key={label} role="link" onPress={() => openLink(url)} className="p-3">
            <Text variant="label" color="primary" className="underline">
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
