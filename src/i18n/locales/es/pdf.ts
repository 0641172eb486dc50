export { default } from '../en/pdf';
