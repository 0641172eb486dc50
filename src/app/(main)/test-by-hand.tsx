export { HandTestScreen as default } from '@/features/kick-test';
