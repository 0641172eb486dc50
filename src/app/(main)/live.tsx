export { LiveSessionScreen as default } from '@/features/workout';
