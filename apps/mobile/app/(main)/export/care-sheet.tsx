export { CareSheetScreen as default } from '../../../src/features/documents/care-sheet/care-sheet-screen';
