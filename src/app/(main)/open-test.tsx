export { OpenTestScreen as default } from '@/features/test-file';
