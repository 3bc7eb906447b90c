export { IntakeScreen as default } from '../features/intake/intake-screen';
