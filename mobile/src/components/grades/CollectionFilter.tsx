import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { FIXED_SPACE_FONT_SCALE, tones } from '@/configs/theme';
import { useCollectionTitle } from '@/hooks/useCollectionTitle';

interface Props {
  collectionIds: string[];
  /** Null is all collections. */
  value: string | null;
  onChange: (collectionId: string | null) => void;
}

/** A pill for the header strip, which opens a sheet of the collections. */
export function CollectionFilter({ collectionIds, value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const titleOf = useCollectionTitle();
  const [choosing, setChoosing] = useState(false);
  const labelOf = (id: string | null): string =>
    id === null ? t('grades.allCollections') : titleOf(id);

  function choose(id: string | null): void {
    setChoosing(false);
    onChange(id);
  }

  return (
    <>
      <Touchable
        aria-label={`${t('grades.collectionFilter')}, ${labelOf(value)}`}
        onPress={() => setChoosing(true)}
        className="h-11 max-w-[46%] flex-row items-center gap-1 rounded-full bg-white pl-3.5 pr-2.5"
      >
        <Text
          variant="label"
          color="primary"
          numberOfLines={1}
          maxFontSizeMultiplier={FIXED_SPACE_FONT_SCALE}
          className="shrink"
        >
          {labelOf(value)}
        </Text>
        <ChevronDown size={18} color={tones.primary.solid} />
      </Touchable>
      {choosing && (
        <Sheet title={t('grades.collectionFilter')} onClose={() => setChoosing(false)}>
          <View role="radiogroup">
            {[null, ...collectionIds].map((id) => (
              <Touchable
                key={id ?? 'all'}
                role="radio"
                aria-checked={id === value}
                onPress={() => choose(id)}
                className={clsx(
                  'min-h-12 flex-row items-center gap-2 rounded-row px-3 py-2',
                  id === value ? 'bg-primary-tint' : 'bg-white',
                )}
              >
                <Text variant={id === value ? 'row' : 'body'} className="flex-1">
                  {labelOf(id)}
                </Text>
                {id === value && <Check size={20} color={tones.primary.solid} />}
              </Touchable>
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
