import type { Session } from '@atamakin/models';
import { router } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MODE_LOOKS } from '@/components/drills/modes';
import { Badge } from '@/components/ui/Badge';
import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { tones } from '@/configs/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { formatInstant } from '@/i18n/format';
import { accuracyOf } from '@/practice/drills/grades';
import { accuracyTone } from './accuracy-tone';

interface Props {
  session: Session;
  collectionTitle: string;
  isBest: boolean;
}

export const SessionRow = memo(function SessionRow({
  session,
  collectionTitle,
  isBest,
}: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { id, mode, state, correct, total, startedAt } = session;
  const modeName = t(`common.modes.${mode}`);
  const date = formatInstant(startedAt, language, { month: 'short', day: 'numeric' });
  const accuracy = accuracyOf(session);
  const grade = state === 'finished' ? `${accuracy}%` : t(`grades.states.${state}`);
  const spoken = [
    modeName,
    collectionTitle,
    t('grades.spokenScore', { correct, total }),
    grade,
    date,
  ];
  if (isBest) spoken.push(t('grades.personalBest'));

  return (
    <Touchable
      aria-label={spoken.join(', ')}
      onPress={() => router.navigate(`/session/${id}`)}
      className="mb-2 flex-row items-center gap-3 rounded-card border border-line bg-white p-3"
    >
      <IconDisc {...MODE_LOOKS[mode]} size={44} />
      <View className="flex-1">
        <Text variant="row" color="heading" numberOfLines={2}>
          {collectionTitle}
        </Text>
        <Text variant="small" color="muted">{`${modeName} · ${date}`}</Text>
      </View>
      <View className="max-w-[45%] items-end gap-0.5">
        <View className="flex-row items-center gap-1">
          {isBest && <Trophy size={16} color={tones.amber.solid} />}
          <Text variant="button" color="heading">{`${correct}/${total}`}</Text>
        </View>
        <Badge label={grade} tone={state === 'finished' ? accuracyTone(accuracy) : 'neutral'} />
      </View>
    </Touchable>
  );
});
