export { TestRunScreen as default } from '@/features/kick-test';
