export { LectureScreen as default } from '@/components/lecture/LectureScreen';
