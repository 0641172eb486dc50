export { default } from '../en/report';
