export { SavedTestScreen as default } from '@/features/kick-test';
