export { NoteScreen as default } from '@/components/notes/items/NoteScreen';
