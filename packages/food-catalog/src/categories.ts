/** In display order. */
export const FOOD_CATEGORIES = [
  { id: 'dishes', nameAr: 'أطباق وطبخات', nameEn: 'Dishes' },
  { id: 'breads', nameAr: 'خبز ومعجنات', nameEn: 'Bread and pastries' },
  { id: 'grains', nameAr: 'أرز ومكرونة وحبوب', nameEn: 'Rice, pasta and cereals' },
  { id: 'pulses', nameAr: 'بقوليات', nameEn: 'Beans and lentils' },
  { id: 'fruit', nameAr: 'فواكه وتمور', nameEn: 'Fruit and dates' },
  { id: 'vegetables', nameAr: 'خضار وسلطات', nameEn: 'Vegetables and salads' },
  { id: 'dairy', nameAr: 'حليب وأجبان', nameEn: 'Milk and cheese' },
  { id: 'protein', nameAr: 'لحوم وأسماك وبيض', nameEn: 'Meat, fish and eggs' },
  { id: 'soups', nameAr: 'شوربات', nameEn: 'Soups' },
  { id: 'sweets', nameAr: 'حلويات', nameEn: 'Sweets' },
  { id: 'drinks', nameAr: 'مشروبات', nameEn: 'Drinks' },
  { id: 'snacks', nameAr: 'تسالي ومكسرات', nameEn: 'Snacks and nuts' },
  { id: 'fast-food', nameAr: 'ساندويتشات ووجبات سريعة', nameEn: 'Sandwiches and fast food' },
  { id: 'toddler', nameAr: 'أكل الصغار', nameEn: 'Baby and toddler food' },
  { id: 'ingredients', nameAr: 'مكونات وصلصات', nameEn: 'Ingredients and sauces' },
] as const;

type FoodCategory = (typeof FOOD_CATEGORIES)[number];

/** Returns undefined for a feed category that this version of the app does not know. */
export function findFoodCategory(categoryId: string): FoodCategory | undefined {
  return FOOD_CATEGORIES.find((category) => category.id === categoryId);
}
