import pieceFont from '@assets/fonts/NotoSerifCJKjp-Bold-pieces.otf';
import { PIECE_FONT } from '@/configs/board-theme';

/** For expo-font's `useFonts`. No board is drawn before they have loaded. */
export const PIECE_FONTS = { [PIECE_FONT]: pieceFont };
