export { default } from '../en/readiness';
