export { default } from '../en/premium';
