export { LowTreatmentScreen as default } from '../../../../src/features/calculator/dose-screens';
