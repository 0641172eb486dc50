export { TestingNightScreen as default } from '@/features/testing-night';
