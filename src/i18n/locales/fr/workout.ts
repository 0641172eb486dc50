export { default } from '../en/workout';
