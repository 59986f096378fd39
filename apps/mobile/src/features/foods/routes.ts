import { router } from 'expo-router';
import type { UserFoodDefinition } from '../../database/schema';

const FORM_PATHS = { label: '/food-form', recipe: '/recipe' } as const;

/** `id` edits a stored food; `name` prefills a new one. */
export type UserFoodParams = { id?: string; name?: string };

export function openUserFoodForm(kind: UserFoodDefinition['kind'], params: UserFoodParams): void {
  router.navigate({ pathname: FORM_PATHS[kind], params });
}
