import 'react-native';

declare module 'react-native' {
  interface ViewProps {
    /** React Native accepts this prop, but its TypeScript declarations omit it. */
    onKeyDown?: (event: { key: string; preventDefault: () => void }) => void;
  }
}
