export { RatioPeriodScreen as default } from '../../src/features/profile/ratio-period-screen';
