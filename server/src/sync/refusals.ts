import { LIMITS, type Refusal } from '@atamakin/models';

export interface RowRefusal {
  reason: Refusal;
  message: string;
}

export const REFUSALS = {
  notYours: { reason: 'notYours', message: 'This row or its parent belongs to another user' },
  unknownProblem: { reason: 'unknownContent', message: 'No such problem' },
  unknownCollection: { reason: 'unknownContent', message: 'No such collection' },
  unknownSession: { reason: 'unknownParent', message: 'No such session' },
  unknownNote: { reason: 'unknownParent', message: 'No such note' },
  tooManyNotes: {
    reason: 'tooManyNotes',
    message: `A user has at most ${LIMITS.noteCollections} notes`,
  },
  noteFull: { reason: 'noteFull', message: `A note has at most ${LIMITS.itemsPerNote} items` },
  alreadyNoted: { reason: 'invalid', message: 'Already in this note' },
  itemMoved: { reason: 'invalid', message: 'An item keeps its note and its problem' },
} satisfies Record<string, RowRefusal>;
