export { LaunchGate } from './components/launch-gate';
