export { MealDoseScreen as default } from '../../../../src/features/calculator/dose-screens';
