export { CorrectionScreen as default } from '../../../../src/features/calculator/dose-screens';
