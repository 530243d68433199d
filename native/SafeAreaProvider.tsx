import type {PropsWithChildren} from 'react';
import {
  initialWindowMetrics,
  SafeAreaProvider as LibraryProvider,
} from 'react-native-safe-area-context';

// Without `initialMetrics`, every screen would render empty until its first native layout.
export const SafeAreaProvider = ({children}: PropsWithChildren) => (
  <LibraryProvider initialMetrics={initialWindowMetrics}>
    {children}
  </LibraryProvider>
);
