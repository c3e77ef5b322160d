export { FlashFlow as default } from '@/components/drills/DrillFlow';
