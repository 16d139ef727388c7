import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getAdapters, type MapProps } from '../adapters';
import { colors, radii, sizes, spacing } from '../theme';
import { Panel } from './Panel';

/** The map of a MapScreen. Render it in a component of its own so that a new position re-renders only the map. */
export function MapView(props: Omit<MapProps, 'topInset'>): ReactElement {
  const { MapView: AdapterMapView } = getAdapters();
  const { top } = useSafeAreaInsets();
  return <AdapterMapView topInset={top + sizes.touchTarget} {...props} />;
}

interface MapScreenProps {
  map: ReactNode;
  /** Floats over the top of the map. */
  header?: ReactNode;
  /** Floats at the bottom right of the map. */
  mapAction?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

export function MapScreen({
  map,
  header,
  mapAction,
  footer,
  children,
}: MapScreenProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.screen}>
      <View style={styles.map}>
        {map}
        <View style={styles.mapAction}>{mapAction}</View>
      </View>
      <Panel footer={footer} style={styles.panel}>
        {children}
      </Panel>
      <View style={[styles.header, { top }]}>{header}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.canvas },
  map: { flex: 1, marginBottom: -radii.sheet },
  mapAction: { position: 'absolute', right: spacing.lg, bottom: radii.sheet + spacing.lg },
  panel: { maxHeight: '64%' },
  header: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
});
