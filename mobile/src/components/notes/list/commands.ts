export type NoteCommand = 'rename' | 'moveUp' | 'moveDown' | 'delete';

/** What a note's menu and its screen-reader actions offer at this place in the list. */
export function commandsAt(index: number, total: number): NoteCommand[] {
  const moves: NoteCommand[] = [];
  if (index > 0) moves.push('moveUp');
  if (index < total - 1) moves.push('moveDown');
  return ['rename', ...moves, 'delete'];
}
