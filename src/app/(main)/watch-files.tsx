export { WatchFilesScreen as default } from '@/features/watch-files';
