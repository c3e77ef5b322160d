export { TimeAttackFlow as default } from '@/components/drills/DrillFlow';
