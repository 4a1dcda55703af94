import 'react-native';

declare module 'react-native' {
  interface ViewProps {
    /** react-native-web passes this to the browser. Phones ignore it. */
    inert?: boolean;
  }
}
