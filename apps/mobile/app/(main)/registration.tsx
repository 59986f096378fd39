export { RegistrationScreen as default } from '../../src/features/registration/registration-screen';
