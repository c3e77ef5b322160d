import type { Move } from '@atamakin/shogi';
import { setAudioModeAsync, useAudioPlayer, type AudioPlayer } from 'expo-audio';
import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';
import click from '@assets/sounds/piece.wav';

async function playFromStart(player: AudioPlayer): Promise<void> {
  await player.seekTo(0);
  player.play();
}

/** A click that cannot be played, as during a call or once its board has closed, is not missed. */
function staySilent(): void {}

/** Clicks for each new move. It obeys the silent switch and plays over the user's music. */
export function usePieceSound(lastMove: Move | undefined, soundOn: boolean): void {
  const player = useAudioPlayer(click, { keepAudioSessionActive: true });

  useEffect(() => {
    setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' }).catch(
      staySilent,
    );
  }, []);

  const onLanding = useLatestCallback(() => {
    if (soundOn) playFromStart(player).catch(staySilent);
  });

  useEffect(() => {
    if (lastMove) onLanding();
  }, [lastMove, onLanding]);
}
