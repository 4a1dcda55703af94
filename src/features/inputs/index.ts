export { InputsScreen } from './screens/inputs.screen';
