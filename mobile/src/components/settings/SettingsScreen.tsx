import Constants from 'expo-constants';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PieceStylePicker } from '@/components/board/PieceStylePicker';
import { ScrollBody } from '@/components/layouts/ScrollBody';
import { StackScreen } from '@/components/layouts/StackScreen';
import { Section } from '@/components/ui/Section';
import { Segments, type Choice } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLanguageChoice, type LanguageChoice } from '@/stores/language';
import { AccountCard } from './AccountCard';
import { BoardSwitches } from './BoardSwitches';
import { DeleteAccountDialog } from './DeleteAccountDialog';
import { SubscriptionCard } from './SubscriptionCard';
import { SyncCard } from './SyncCard';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const [deleting, setDeleting] = useState(false);
  const language = useLanguageChoice((state) => state.choice);
  // Each language is named in itself, so that anyone can find their own.
  const languages: Choice<LanguageChoice>[] = [
    { value: 'phone', label: t('settings.phoneLanguage') },
    { value: 'en', label: 'English' },
    { value: 'ja', label: '日本語' },
  ];
  return (
    <StackScreen title={t('settings.title')}>
      <ScrollBody>
        <AccountCard />
        <SubscriptionCard />
        <SyncCard />
        <Section title={t('settings.board')}>
          <BoardSwitches />
        </Section>
        <Section title={t('settings.pieces')}>
          <PieceStylePicker />
        </Section>
        <Section title={t('settings.language')}>
          <Segments
            choices={languages}
            value={language}
            onChange={(choice) => useLanguageChoice.setState({ choice })}
          />
        </Section>
        <Touchable
          onPress={() => setDeleting(true)}
          className="mt-4 rounded-row border border-wrong/30 bg-wrong-tint p-4"
        >
          <Text variant="row" color="wrong" className="text-center">
            {t('settings.deletion.action')}
          </Text>
        </Touchable>
        <Text variant="small" color="muted" className="text-center">
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </Text>
      </ScrollBody>
      {deleting && <DeleteAccountDialog onClose={() => setDeleting(false)} />}
    </StackScreen>
  );
}
