export { ExportPdfButton } from './components/ExportPdfButton';
export { usePdfExport } from './hooks/usePdfExport';
