export { DocumentsScreen as default } from '../../../src/features/documents/documents-screen';
