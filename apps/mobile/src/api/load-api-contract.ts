import type * as ApiContract from '@miqdar/api-contract';

/** A static import would evaluate zod and libphonenumber-js before Home appears. */
export function loadApiContract(): typeof ApiContract {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('@miqdar/api-contract');
}
