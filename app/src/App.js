import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ApiContext } from './api/ApiContext';
import { CrashBoundary } from './components/app/CrashBoundary';
import { StoresGate } from './components/app/StoresGate';
import { UpdateGate } from './components/app/UpdateGate';
import { QueryProvider } from './context/QueryProvider';
import { ThemeProvider } from './context/ThemeContext';
import { Navigation } from './navigation/Navigation';
import { GestureRoot } from './platform/GestureRoot';

export function App({ api }) {
  return (
    <GestureRoot>
      <SafeAreaProvider>
        <StoresGate>
          <ApiContext value={api}>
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
