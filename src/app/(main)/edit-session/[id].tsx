export { EditSessionScreen as default } from '@/features/workout';
