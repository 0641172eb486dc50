export { ExportPdfButton } from './components/ExportPdfButton';
