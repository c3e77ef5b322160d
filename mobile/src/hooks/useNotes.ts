import { useStore } from 'zustand';
import type { NoteActions, NoteItemActions } from '@/offline/records/note-actions';
import type { Notes } from '@/offline/records/note-index';
import { useUserData } from './useUserData';

export function useNotes(): Notes {
  return useStore(useUserData().records, (state) => state.notes);
}

/** The functions are the same on every render. */
export function useNoteActions(): NoteActions & NoteItemActions {
  return useUserData().noteActions;
}
