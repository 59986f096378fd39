export const DOCUMENT_KINDS = ['report', 'careSheet', 'csv'] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];
