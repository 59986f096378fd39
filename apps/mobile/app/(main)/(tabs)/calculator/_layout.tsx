export { CalculatorLayout as default } from '../../../../src/features/calculator/calculator-layout';
