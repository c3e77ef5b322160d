export { ColumnScreen as default } from '@/components/lecture/ColumnScreen';
