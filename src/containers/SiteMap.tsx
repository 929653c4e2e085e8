import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { FenceDiagram } from '../components/illustrations/FenceDiagram';
import { useStoreSelector } from '../hooks/store';
import { useServices } from '../hooks/contexts';
import { selectIsOffline } from '../redux/selectors/sync';
import type { Coordinates } from '../services/views/views';
import { useTheme } from '../themes/theme';
import { radii } from '../themes/tokens';

export interface SiteMapProps {
  fence: Coordinates & { radiusM: number };
  position: Coordinates | null;
  /** A fixed-height picture for scrolling content. Otherwise it fills its parent. */
  isCard?: boolean;
}

/** Map tiles need a map key and a connection. Without either, this draws a diagram. */
export function SiteMap({
  fence,
  position,
  isCard = false,
}: SiteMapProps): JSX.Element {
  const { colors, isDark } = useTheme();
  const { FenceMap } = useServices().views;
  const isOffline = useStoreSelector(selectIsOffline);
  const FenceView = FenceMap && !isOffline ? FenceMap : FenceDiagram;
  return (
    <View style={isCard ? styles.card : StyleSheet.absoluteFill}>
      <FenceView
        center={fence}
        radiusM={fence.radiusM}
        position={position}
        accentColor={colors.accent}
        isDark={isDark}
        style={styles.fill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    height: 168,
    borderRadius: radii.card,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  fill: { flex: 1 },
});
