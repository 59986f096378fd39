export { UnknownRouteRedirect as default } from '../src/features/shell/layouts';
