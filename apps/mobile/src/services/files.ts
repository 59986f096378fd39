/** A4 with its margin, in points. */
export const PDF_PAGE = { width: 595, height: 842, margin: 28 } as const;

export type TextFile = { fileName: string; mimeType: string; text: string };

export type PdfDocument = { fileName: string; html: string };

export type PickedFile = {
  name: string;
  sizeBytes: number;
  /** Decodes the file as UTF-8. On iOS it rejects when the file is not text. */
  readText: () => Promise<string>;
};

export type PrintFontUrls = { regular: string; bold: string };

/** The share functions resolve when the share sheet closes; neither system reports a cancel. */
export type FileService = {
  shareTextFile: (file: TextFile) => Promise<void>;
  sharePdf: (document: PdfDocument) => Promise<void>;
  /** Returns URLs of the app's font that the HTML of `sharePdf` can load offline. */
  loadPrintFontUrls: () => Promise<PrintFontUrls>;
  /** Resolves to null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Deletes the app's copy of every shared, printed and picked file. */
  deleteAllFiles: () => Promise<void>;
};

/** Joins the letters and digits of `parts` with hyphens, so that user text cannot form a path. */
export function createFileName(parts: readonly string[], extension: string): string {
  const words = parts.join(' ').match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return `${words.join('-')}.${extension}`;
}
