export { CalculatorRedirect as default } from '../../../../src/features/calculator/calculator-layout';
