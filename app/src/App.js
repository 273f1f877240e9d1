import { useMemo } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ApiContext } from './api/ApiContext';
import { CrashBoundary } from './components/app/CrashBoundary';
import { StoresGate } from './components/app/StoresGate';
import { UpdateGate } from './components/app/UpdateGate';
import { QueryProvider } from './context/QueryProvider';
import { ThemeProvider } from './context/ThemeContext';
import { Navigation } from './navigation/Navigation';
import { GestureRoot } from './platform/GestureRoot';
import { creatingOnce } from './services/once';

export function App({ api }) {
  const apiWithKeys = useMemo(() => creatingOnce(api), [api]);
  return (
    <GestureRoot>
      <SafeAreaProvider>
        <StoresGate>
          <ApiContext value={apiWithKeys}>
            <QueryProvider>
              <ThemeProvider>
                <CrashBoundary>
                  <UpdateGate>
                    <Navigation />
                  </UpdateGate>
                </CrashBoundary>
              </ThemeProvider>
            </QueryProvider>
          </ApiContext>
        </StoresGate>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
