export { useWatchLink } from './hooks/useWatchLink';
