import type { Step } from '@atamakin/shogi';
import { clsx } from 'clsx';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, View, type LayoutRectangle } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { FIXED_SPACE_FONT_SCALE } from '@/configs/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { spokenMove, writtenMove } from './move-text';

interface Props {
  line: readonly Step[];
  /** How many of the line's moves are on the board. */
  shown: number;
  onShow: (count: number) => void;
}

/** A move list between back and forward buttons. It keeps the current move in view. */
export function MoveStepper({ line, shown, onShow }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const list = useRef<ScrollView>(null);
  const [listWidth, setListWidth] = useState(0);
  const [centres, setCentres] = useState<Partial<Record<number, number>>>({});
  const scrollOffset = Math.max(0, (centres[shown] ?? 0) - listWidth / 2);
  const entries = [
    { text: t('board.replay.start'), label: t('board.replay.startPosition') },
    ...line.map((step, index) => ({
      text: writtenMove(step, language, line[index - 1]),
      label: t('board.replay.move', { number: index + 1, move: spokenMove(step, language) }),
    })),
  ];

  useEffect(() => {
    list.current?.scrollTo({ x: scrollOffset, animated: false });
  }, [scrollOffset]);

  function show(count: number): void {
    AccessibilityInfo.announceForAccessibility(entries[count].label);
    onShow(count);
  }

  function place(count: number, { x, width }: LayoutRectangle): void {
    setCentres((known) => ({ ...known, [count]: x + width / 2 }));
  }

  return (
    <View className="flex-row items-center self-stretch rounded-row bg-well">
      <IconButton
        icon={ChevronLeft}
        label={t('board.replay.previous')}
        disabled={shown === 0}
        onPress={() => show(shown - 1)}
      />
      <ScrollView
        ref={list}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ flexGrow: 1, justifyContent: 'center' }}
        onLayout={(event) => setListWidth(event.nativeEvent.layout.width)}
      >
        {entries.map(({ text, label }, count) => (
          <Touchable
            key={count}
            aria-label={label}
            aria-selected={count === shown}
            onPress={() => show(count)}
            onLayout={(event) => place(count, event.nativeEvent.layout)}
            className="h-11 min-w-11 justify-center"
          >
            <View
              className={clsx(
                'rounded-badge px-2 py-1.5',
                count === shown ? 'bg-primary' : 'bg-well',
              )}
            >
              <Text
                variant="label"
                color={count === shown ? 'white' : 'ink'}
                maxFontSizeMultiplier={FIXED_SPACE_FONT_SCALE}
              >
                {text}
              </Text>
            </View>
          </Touchable>
        ))}
      </ScrollView>
      <IconButton
        icon={ChevronRight}
        label={t('board.replay.next')}
        disabled={shown >= line.length}
        onPress={() => show(shown + 1)}
      />
    </View>
  );
}
