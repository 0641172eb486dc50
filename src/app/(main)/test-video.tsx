export { VideoTestScreen as default } from '@/features/video-test';
