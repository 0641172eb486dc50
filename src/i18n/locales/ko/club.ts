export { default } from '../en/club';
