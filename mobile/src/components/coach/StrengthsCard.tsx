import { MOTIF_NAMES, type Motif } from '@atamakin/models';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/configs/theme';
import { useStrengths } from '@/hooks/useCoach';
import { useLanguage } from '@/hooks/useLanguage';
import { ENOUGH_TRIES, weakestTechnique } from '@/practice/coach/strengths';
import { PractiseButton } from './PractiseButton';
import { StrengthBars } from './StrengthBars';

interface Props {
  startsUnfolded?: boolean;
}

/** Names the weakest technique, and unfolds into first-try accuracy by length and by technique. */
export function StrengthsCard({ startsUnfolded = false }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const strengths = useStrengths();
  const [unfolded, setUnfolded] = useState(startsUnfolded);

  if (!strengths || strengths.byLength.length + strengths.byTechnique.length === 0) {
    return (
      <View accessible className="rounded-card border border-line bg-white px-4 py-3">
        <Text variant="row" color="heading">
          {t('coach.strengths')}
        </Text>
        <Text variant="small" color="muted">
          {strengths ? t('coach.notEnough', { tries: ENOUGH_TRIES }) : t('common.loading')}
        </Text>
      </View>
    );
  }

  const weakest = weakestTechnique(strengths);
  const Chevron = unfolded ? ChevronUp : ChevronDown;
  const techniqueName = (motif: Motif): string => MOTIF_NAMES[motif][language];
  return (
    <View className="rounded-card border border-line bg-white">
      <View className="flex-row items-center gap-2 pr-3">
        <Touchable
          aria-expanded={unfolded}
          onPress={() => setUnfolded(!unfolded)}
          className="flex-1 py-3 pl-4"
        >
          <View className="flex-row items-center gap-1">
            <Text variant="row" color="heading" className="shrink">
              {t('coach.strengths')}
            </Text>
            <Chevron size={20} color={colors.muted} />
          </View>
          <Text variant="small" color="muted">
            {weakest
              ? t('coach.weakest', { technique: techniqueName(weakest.topic) })
              : t('coach.flawless')}
          </Text>
        </Touchable>
        {weakest && <PractiseButton motif={weakest.topic} />}
      </View>
      {unfolded && (
        <View className="gap-5 border-t border-line p-4">
          <Text variant="small" color="muted">
            {t('coach.firstTries')}
          </Text>
          <StrengthBars
            title={t('coach.byLength')}
            strengths={strengths.byLength}
            nameOf={(length) => t('coach.mateIn', { length })}
          />
          <StrengthBars
            title={t('coach.byTechnique')}
            strengths={strengths.byTechnique}
            nameOf={techniqueName}
          />
        </View>
      )}
    </View>
  );
}
