export { default } from '../en/data';
