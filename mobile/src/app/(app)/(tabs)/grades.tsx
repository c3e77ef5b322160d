export { GradeListScreen as default } from '@/components/grades/GradeListScreen';
