export { ReviewScreen as default } from '@/components/problem/ReviewScreen';
