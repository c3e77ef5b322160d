import { parseUsi } from '@atamakin/shogi';
import { act, renderHook } from '@testing-library/react-native';
import { setAudioModeAsync } from 'expo-audio';
import { usePieceSound } from '@/components/board/usePieceSound';

const player = jest.requireMock('expo-audio').useAudioPlayer();

beforeEach(() => jest.clearAllMocks());

async function landPiece(soundOn) {
  const { rerender } = renderHook((move) => usePieceSound(move, soundOn));
  await act(async () => rerender(parseUsi('G*1b')));
}

test('a move clicks once', async () => {
  await landPiece(true);

  expect(player.play).toHaveBeenCalledTimes(1);
});

test('a move is silent with sound off', async () => {
  await landPiece(false);

  expect(player.play).not.toHaveBeenCalled();
});

test("the click yields to the silent switch and to the user's music", async () => {
  await landPiece(true);

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: false,
    interruptionMode: 'mixWithOthers',
  });
});
