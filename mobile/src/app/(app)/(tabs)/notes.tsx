export { NotesScreen as default } from '@/components/notes/list/NotesScreen';
