export { default } from '../en/devices';
