export { PastSessionScreen as default } from '@/features/workout';
