// Plays on a rendered board as a screen reader would: by roles and labels alone.
import { HAND_ROLES, ROLE_LETTERS } from '@atamakin/shogi';
import { act, fireEvent, screen } from '@testing-library/react-native';

/** A square such as `5b`, or a piece in the learner's hand such as `G*`. */
export function spot(name) {
  const role = HAND_ROLES.find((held) => `${ROLE_LETTERS[held]}*` === name);
  return { name: new RegExp(role ? `^Your ${role} in hand` : `^${name}(,|$)`) };
}

export async function tap(name) {
  const button = await screen.findByRole('button', spot(name));
  await act(async () => void fireEvent.press(button));
}

/** Taps the origin and the target of a USI move. A promotion prompt is left open. */
export async function play(usi) {
  await tap(usi.slice(0, 2));
  await tap(usi.slice(2, 4));
}
