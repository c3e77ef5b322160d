export { SummaryScreen as default } from '@/components/grades/SummaryScreen';
