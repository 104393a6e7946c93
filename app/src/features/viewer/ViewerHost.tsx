import { useReducer, useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../../sync/hooks';
import { DarkThemeProvider } from '../../ui/theme';
import { PresentationDispatchProvider, reducePresentation } from './presentation';
import { RelayFactory, RelayFactoryProvider } from './relay-factory';
import { ViewerOverlay } from './ViewerOverlay';

/**
 * Holds the viewer above the navigator. A WebView or an iframe reloads when it changes parent, so
 * only from here can the page that a case prepared be the one that the Viewer screen shows.
 */
export function ViewerHost({ children }: PropsWithChildren): ReactElement {
  const [presentation, dispatch] = useReducer(reducePresentation, undefined);
  const { api } = useSession();
  const [relayFactory] = useState(() => new RelayFactory(api));
  return (
    <RelayFactoryProvider value={relayFactory}>
      <View style={styles.host}>
        <PresentationDispatchProvider value={dispatch}>{children}</PresentationDispatchProvider>
        {presentation && (
          <DarkThemeProvider>
            {/* Each case gets a new page, so no page ever holds two patients. */}
            <ViewerOverlay
              key={presentation.requestId ?? presentation.attachmentId}
              presentation={presentation}
            />
          </DarkThemeProvider>
        )}
      </View>
    </RelayFactoryProvider>
  );
}

const styles = StyleSheet.create({ host: { flex: 1 } });
