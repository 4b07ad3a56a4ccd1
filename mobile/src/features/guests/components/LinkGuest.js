export { default } from './GuestActions';
