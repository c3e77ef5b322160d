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
  const { id, mode, state, correct, total, answerSec } = session;
  const modeName = t(`common.modes.${mode}`);
  const answerTime = t('common.seconds', { seconds: answerSec });
  const accuracy = accuracyOf(session);
  const grade = state === 'finished' ? `${accuracy}%` : t(`grades.states.${state}`);
  const spoken = [
    modeName,
    collectionTitle,
    t('grades.spokenScore', { correct, total }),
    grade,
    `${t('drills.answerTime')} ${answerTime}`,
  ];
  if (isBest) spoken.push(t('grades.personalBest'));

  return (
    <Touchable
      aria-label={spoken.join(', ')}
      onPress={() => router.navigate(`/session/${id}`)}
      className="mb-2 flex-row flex-wrap items-center gap-x-3 rounded-card border border-line bg-white p-3"
    >
      <IconDisc {...MODE_LOOKS[mode]} size={44} />
      <View className="grow basis-[45%]">
        <Text variant="row" color="heading">
          {collectionTitle}
        </Text>
        <Text variant="small" color="muted">{`${modeName} · ${answerTime}`}</Text>
      </View>
      <View className="ml-auto items-end gap-0.5">
        <View className="flex-row items-center gap-1">
          {isBest && <Trophy size={16} color={tones.amber.solid} />}
          <Text variant="button" color="heading">{`${correct}/${total}`}</Text>
        </View>
        <Badge label={grade} tone={state === 'finished' ? accuracyTone(accuracy) : 'neutral'} />
      </View>
    </Touchable>
  );
});
