export { RecipeScreen as default } from '../../src/features/foods/user-foods/user-food-screen';
