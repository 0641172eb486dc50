export { YourDataScreen as default } from '@/features/backup';
