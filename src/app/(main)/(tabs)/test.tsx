export { TestHomeScreen as default } from '@/features/kick-test';
