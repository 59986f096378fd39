export { MessagesScreen as default } from '../../src/features/contact/messages-screen';
