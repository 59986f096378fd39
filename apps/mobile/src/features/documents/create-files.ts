import type { ProgressListener } from '../../data/progress';
import { readEntryPages, type ExportedEntry } from '../../data/documents/repository';
import { selectActiveProfile } from '../../data/profile/selectors';
import { selectGlucoseUnit } from '../../data/settings/slice';
import type { AppThunk } from '../../data/state';
import { translators, type Language } from '../../i18n';
import type { PdfDocument, TextFile } from '../../services/files';
import { createCareSheetContent } from './care-sheet/care-sheet-content';
import { formatCsvHeader, formatCsvRows } from './csv/log-csv';
import { createDocumentFileName, type DocumentContext } from './document-context';
import { createEntrySelection, type ExportPeriod, type ReportPeriod } from './export-periods';
import { renderPrintDocument, type PrintContent } from './print-document';
import { createReportContent } from './report/report-content';

export function createReport(
  language: Language,
  period: ReportPeriod,
  onProgress: ProgressListener,
): AppThunk<Promise<PdfDocument>> {
  return async (dispatch, _getState, { database }) => {
    const context = dispatch(getDocumentContext(language));
    const selection = createEntrySelection(context.profile.id, period, context.nowMs);
    const entries: ExportedEntry[] = [];
    await database.transaction((transaction) =>
      readEntryPages(transaction, selection, onProgress, (page) => entries.push(...page)),
    );
    return dispatch(createPdfDocument(createReportContent(entries, period, context), context));
  };
}

export function createCareSheet(language: Language): AppThunk<Promise<PdfDocument>> {
  return (dispatch) => {
    const context = dispatch(getDocumentContext(language));
    return dispatch(createPdfDocument(createCareSheetContent(context), context));
  };
}

export function createLogCsv(
  language: Language,
  period: ExportPeriod,
  onProgress: ProgressListener,
): AppThunk<Promise<TextFile>> {
  return async (dispatch, _getState, { database }) => {
    const context = dispatch(getDocumentContext(language));
    const selection = createEntrySelection(context.profile.id, period, context.nowMs);
    const chunks = [formatCsvHeader(context)];
    await database.transaction((transaction) =>
      readEntryPages(transaction, selection, onProgress, (page) =>
        chunks.push(formatCsvRows(page, context)),
      ),
    );
    return {
      fileName: createDocumentFileName(context.t('documents.csv.fileName'), 'csv', context),
      mimeType: 'text/csv',
      text: chunks.join(''),
    };
  };
}

function getDocumentContext(language: Language): AppThunk<DocumentContext> {
  return (_dispatch, getState, { getNowMs }) => ({
    ...translators[language],
    profile: selectActiveProfile(getState()),
    unit: selectGlucoseUnit(getState()),
    nowMs: getNowMs(),
  });
}

function createPdfDocument(
  content: PrintContent,
  context: DocumentContext,
): AppThunk<Promise<PdfDocument>> {
  return async (_dispatch, _getState, { files }) => ({
    fileName: createDocumentFileName(content.view.header.title, 'pdf', context),
    html: renderPrintDocument(content, context, await files.loadPrintFontUrls()),
  });
}
