export { RenderErrorScreen as ErrorBoundary } from '../src/features/shell/failure-screen';
export { RootLayout as default } from '../src/features/shell/layouts';
