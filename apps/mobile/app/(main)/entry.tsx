export { EntryScreen as default } from '../../src/features/log/entry/entry-screen';
