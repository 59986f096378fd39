import { expect, test } from '@jest/globals';
import { getFoodCategoryIcon } from '@miqdar/design-tokens';
import { getCategoryOptions } from './category-options';

test('every category has an icon of its own', () => {
  const icons = getCategoryOptions('en').map((option) => option.icon);

  expect(new Set(icons).size).toBe(icons.length);
  expect(icons).not.toContain(getFoodCategoryIcon('unknown'));
});
