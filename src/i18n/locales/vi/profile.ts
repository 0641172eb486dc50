export { default } from '../en/profile';
