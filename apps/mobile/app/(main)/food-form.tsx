export { LabelFoodScreen as default } from '../../src/features/foods/user-foods/user-food-screen';
