import { createContext, use, useEffect, useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

const OverlayStackContext = createContext({ overlayIds: [], setOverlayIds() {} });

/** Renders overlays above `children`, and hides `children` from screen readers while one is open. */
export function OverlayHost({ children }) {
  const [overlayIds, setOverlayIds] = useState([]);
  return (
    <OverlayStackContext value={{ overlayIds, setOverlayIds }}>
      <Portal.Host>
        <View collapsable={false} aria-hidden={overlayIds.length > 0} style={styles.fill}>
          {children}
        </View>
      </Portal.Host>
    </OverlayStackContext>
  );
}

/** Registers an overlay while mounted. Returns whether a later overlay is open above it. */
export function useIsOverlayCovered() {
  const overlayId = useId();
  const { overlayIds, setOverlayIds } = use(OverlayStackContext);

  useEffect(() => {
    setOverlayIds((ids) => [...ids, overlayId]);
    return () => setOverlayIds((ids) => ids.filter((id) => id !== overlayId));
  }, [overlayId, setOverlayIds]);

  return overlayIds.slice(0, -1).includes(overlayId);
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
