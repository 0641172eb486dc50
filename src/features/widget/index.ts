export { useWidgetSync } from './hooks/useWidgetSync';
