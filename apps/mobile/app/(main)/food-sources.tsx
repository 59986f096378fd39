export { FoodSourcesScreen as default } from '../../src/features/foods/food-sources-screen';
