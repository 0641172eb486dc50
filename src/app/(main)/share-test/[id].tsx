export { ShareTestScreen as default } from '@/features/test-file';
