import type { ReactElement } from 'react';
import { Text as Span } from 'react-native';

const WESTERN_MOVE = /\+?[KRBGSNLP](?:[1-9][a-i])?[-x*][1-9][a-i][+=]?/;
const JAPANESE_MOVE =
  /(?:同|[１-９][一二三四五六七八九])成?[玉飛角金銀桂香歩龍馬と][右左直]?[上引寄]?(?:不?成|打)?/;
const MARKED_MOVE = new RegExp(`([▲△](?:${WESTERN_MOVE.source}|${JAPANESE_MOVE.source}))`);
const WORD_JOINER = '\u2060';

/** A Japanese line may break between any two characters, but should not inside `▲５二金`. */
function unbreakable(move: string): string {
  return JAPANESE_MOVE.test(move) ? Array.from(move).join(WORD_JOINER) : move;
}

/** For use inside a `Text`. Moves marked ▲ or △ stand out, so the eye finds its place again. */
export function TextWithMoves({ text }: { text: string }): ReactElement {
  return (
    <>
      {text.split(MARKED_MOVE).map((piece, index) =>
        MARKED_MOVE.test(piece) ? (
          <Span key={index} className="font-semibold text-primaryLedge">
            {unbreakable(piece)}
          </Span>
        ) : (
          piece
        ),
      )}
    </>
  );
}
