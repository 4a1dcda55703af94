export { PlatformsScreen } from './screens/platforms.screen';
