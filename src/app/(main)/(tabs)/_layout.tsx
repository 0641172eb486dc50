export { MainTabs as default } from '@/routes';
