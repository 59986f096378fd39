export { FactorsScreen as default } from '../../../../src/features/calculator/factors/factors-screen';
