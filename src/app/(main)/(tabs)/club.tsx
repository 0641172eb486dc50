export { ClubScreen as default } from '@/features/squad';
