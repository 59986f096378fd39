export { MealScreen as default } from '../../src/features/foods/meal/meal-screen';
