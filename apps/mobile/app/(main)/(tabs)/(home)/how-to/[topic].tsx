export { HowToScreen as default } from '../../../../../src/features/guide/how-to-screen';
