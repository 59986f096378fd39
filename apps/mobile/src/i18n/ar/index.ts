export { common } from './common';
export { glucose } from './glucose';
export { home } from './home';
export { onboarding } from './onboarding';
export { quantity } from './quantity';
export { shell } from './shell';
