export { FoodsScreen as default } from '../../../src/features/foods/search/foods-screen';
