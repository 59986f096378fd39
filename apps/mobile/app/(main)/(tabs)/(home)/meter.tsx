export { MeterScreen as default } from '../../../../src/features/meter/meter-screen';
