export { HeartRateDevicesScreen as default } from '@/features/heart-rate';
