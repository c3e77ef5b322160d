const YAGURA = `7g7f 8c8d 7i6h 3c3d 6g6f 7a6b 5g5f 5c5d 3i4h 3a4b 4i5h 4a3b 6i7h 5a4a 5i6i 6a5b
  6h7g 4b3c 8h7i 2b3a 3g3f 4c4d 5h6g 7c7d`;
const BISHOP_EXCHANGE = '7g7f 8c8d 2g2f 4a3b 6i7h 8d8e 8h7g 3c3d 7i8h 2b7g+ 8h7g 3a4b 3i3h 7a7b';
const FOURTH_FILE_ROOK = '7g7f 3c3d 2g2f 4c4d 3i4h 8b4b 5i6h 5a6b 6h7h 6b7b 5g5f';
const QUICK_ATTACK = `${FOURTH_FILE_ROOK} 3a3b 4i5h 7b8b 9g9f 9c9d 2f2e 2b3c 3g3f 7a7b 7i6h 4a5b
  6h5g 3b4c`;

const LINES = {
  yagura: `${YAGURA} 4h3g 3a6d 7i6h 5b4c 6i7i 4a3a 7i8h 3a2b`,
  spearingTheSparrow: `${YAGURA} 1g1f 3a4b 1f1e 4a3a 1i1g 3a2b 2h1h 8d8e 2i3g 5b4c 2g2f 9c9d`,
  recliningSilver: `${BISHOP_EXCHANGE} 4g4f 6c6d 3h4g 7b6c 5i6h 4b3c 4i5h 5a4b 4g5f 6c5d 6h7i 6a5b
    3g3f 4b3a`,
  climbingSilver: `${BISHOP_EXCHANGE} 2f2e 4b3c 3h2g 7c7d 2g2f 7b7c 5i6h 5a4b 1g1f 1c1d 6h7i 6a5b`,
  doubleWing: `2g2f 8c8d 2f2e 8d8e 6i7h 4a3b 2e2d 2c2d 2h2d P*2c 2d2h 8e8f 8g8f 8b8f P*8g 8f8d 3i3h
    3c3d 3h2g 7a7b 7g7f 5a4a 5i6i 6a5b 2g3f 6c6d 4i5h 7b6c`,
  sidePawn: `7g7f 3c3d 2g2f 8c8d 2f2e 8d8e 6i7h 4a3b 2e2d 2c2d 2h2d 8e8f 8g8f 8b8f 2d3d 2b3c 3d3f
    8f8d 3f2f 3a2b P*8g 5a4a 5i5h 7a6b 4i3h 6a5a 3i4h 7c7d`,
  quickAttack: QUICK_ATTACK,
  climbingSilverAgainstMino: `${QUICK_ATTACK} 4h3g 5c5d 3g2f 4b3b 6i6h 6c6d`,
  staticRookAnaguma: `${FOURTH_FILE_ROOK} 3a3b 4h5g 7b8b 8h7g 7a7b 7h8h 4a5b 9i9h 3b4c 8h9i 6c6d
    7i8h 7c7d 6i7i 8a7c 4i5h 5b6c 2f2e 2b3c 6g6f 9c9d 5h6g 8c8d`,
  rangingRookAnaguma: `${FOURTH_FILE_ROOK} 7b8b 4i5h 9a9b 2f2e 2b3c 4h5g 8b9a 8h7g 7a8b 7h8h 6a7a
    7i7h 3a3b 8g8f 4a5b 7h8g 3b4c 6i7h 5b6b`,
  leftMino: `7g7f 3c3d 2g2f 4c4d 2f2e 2b3c 3i4h 8b3b 5i6h 3a4b 6h7h 5a6b 5g5f 6b7b 4i5h 7b8b 8g8f
    7a7b 7h8g 4a5b 7i7h 5c5d 4h5g 4b5c 9g9f 9c9d`,
  centralRook: `7g7f 3c3d 2g2f 5c5d 2f2e 8b5b 3i4h 5d5e 5i6h 2b3c 3g3f 5a6b 4h3g 6b7b 6h7h 3a4b
    3g4f 4b5c 7i6h 5c4d 4i5h 7b8b 6h7g 7a7b`,
  ishida: `7g7f 3c3d 7f7e 5a4b 6g6f 7a6b 2h7h 8c8d 5i4h 8d8e 7h7f 4b3b 4h3h 6c6d 3h2h 6b6c 3i3h
    6a5b 6i5h 3a4b 7i6h 1c1d 1g1f 9c9d 9g9f 5c5d 8i7g 4b5c 6h6g 4a4b`,
  doubleRangingRook: `7g7f 3c3d 6g6f 8b3b 8h7g 3d3e 2h8h 5a6b 7i7h 7a7b 8g8f 6b7a 8f8e 4a5b 3i2h
    3a4b 6i5h 3e3f 3g3f 3b3f P*3g 3f3d 5i4h 4b3c 4h3h 1c1d 4i4h 3c4d 7h6g 9c9d`,
  rightFourthFileRook: `7g7f 3c3d 2g2f 4c4d 3i4h 3a4b 4g4f 4b4c 4h4g 4a3b 4g5f 7a6b 5i6h 5c5d 7i7h
    6b5c 6h7i 5a4a 4i5h 6a5b 3g3f 8c8d 2h4h 7c7d 2i3g 8d8e 8h7g 9c9d`,
  opposingRook: `7g7f 3c3d 2g2f 8b4b 5i6h 5a6b 6h7h 2b8h+ 7i8h 6b7b 3i4h 3a2b 2f2e 2b3c 4i5h 7b8b
    4g4f 7a7b 4h4g 4b2b 8h7g 9c9d 9g9f 4a5b 7h8h 4c4d 6i7h 6c6d`,
};

/** Standard openings in USI, each played until the kings are castled. */
export const OPENINGS = Object.entries(LINES).map(([name, line]) => ({
  name,
  moves: line.split(/\s+/),
}));
