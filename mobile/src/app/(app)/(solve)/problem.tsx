export { ProblemScreen as default } from '@/components/problem/ProblemScreen';
