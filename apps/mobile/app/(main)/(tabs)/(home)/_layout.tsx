export { StackLayout as default } from '../../../../src/features/shell/layouts';

export const unstable_settings = { anchor: 'index' };
