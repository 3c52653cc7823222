import { useEffect } from 'react';
import { View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { Services } from '@/api/services';
import { AppearanceProvider, themedStyles } from '@/components/core/appearance';
import { provideServices } from '@/store/services';
import { COLUMN_WIDTH } from '@/theme';
import { useLaunch } from './launch';
import { Navigation } from './Navigation';

function Column() {
  const styles = useStyles();
  const rest = useLaunch((state) => state.rest);
  return (
    <View style={styles.window}>
      <View style={styles.column}>
        <Navigation />
        {rest && <rest.Overlays />}
      </View>
    </View>
  );
}

export function App({ services }: { services: Services }) {
  const isHomeReady = useLaunch((state) => state.isHomeReady);
  useEffect(() => provideServices(services), [services]);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {isHomeReady && (
        <AppearanceProvider>
          <Column />
        </AppearanceProvider>
      )}
    </SafeAreaProvider>
  );
}

const useStyles = themedStyles((colors) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.border },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH },
}));
