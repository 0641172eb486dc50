export { default } from '../en/history';
