export { default } from '../en/kickTest';
