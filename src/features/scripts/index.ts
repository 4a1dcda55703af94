export { ScriptsScreen } from './screens/scripts.screen';
