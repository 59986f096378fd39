export { RatioPeriodsScreen as default } from '../../src/features/profile/ratio-periods-screen';
