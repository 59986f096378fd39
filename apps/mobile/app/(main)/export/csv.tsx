export { CsvScreen as default } from '../../../src/features/documents/log-export-screens';
