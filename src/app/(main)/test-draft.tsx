export { DraftTestScreen as default } from '@/features/kick-test';
