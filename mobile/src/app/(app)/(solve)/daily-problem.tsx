export { DailyProblemScreen as default } from '@/components/problem/DailyProblemScreen';
