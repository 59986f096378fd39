import type { TestProject } from 'vitest/node';
import { startPreviewServer } from './preview-server';

declare module 'vitest' {
  interface ProvidedContext {
    previewUrl: string;
  }
}

export default async function setUpPreview(project: TestProject): Promise<() => Promise<void>> {
  const { url, close } = await startPreviewServer();
  project.provide('previewUrl', url);
  return close;
}
