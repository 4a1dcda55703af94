export { MessagesScreen } from './screens/messages.screen';
