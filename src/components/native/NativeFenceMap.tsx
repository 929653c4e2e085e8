import Building2 from 'lucide-react-native/icons/building-2';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Circle, Marker, type LatLng } from 'react-native-maps';
import type { Coordinates, FenceMapProps } from '../../services/views/views';
import { useTheme } from '../../themes/theme';
import { radii } from '../../themes/tokens';
import { Icon } from '../icons/Icon';
import { calculateMapRegion } from './map-region';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const FENCE_FILL_ALPHA_HEX = '26';

function convertToLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

/** A view-only map: Apple Maps on iOS and Google Maps on Android. */
export function NativeFenceMap({
  center,
  radiusM,
  position,
  accentColor,
  isDark,
  style,
}: FenceMapProps): JSX.Element {
  const { colors } = useTheme();
  const colorScheme = isDark ? 'dark' : 'light';

  return (
    <View pointerEvents="none" style={style}>
      <MapView
        // Google Maps reads the colour scheme only when the view is created.
        key={colorScheme}
        userInterfaceStyle={colorScheme}
        region={calculateMapRegion(center, radiusM, position)}
        toolbarEnabled={false}
        style={StyleSheet.absoluteFill}
      >
        <Circle
          center={convertToLatLng(center)}
          radius={radiusM}
          strokeColor={accentColor}
          strokeWidth={2}
          fillColor={accentColor + FENCE_FILL_ALPHA_HEX}
        />
        <Marker coordinate={convertToLatLng(center)} anchor={CENTER_ANCHOR}>
          <View style={[styles.sitePin, { backgroundColor: accentColor }]}>
            <Icon icon={Building2} color="onAccent" />
          </View>
        </Marker>
        {position && (
          <Marker
            coordinate={convertToLatLng(position)}
            anchor={CENTER_ANCHOR}
            zIndex={1}
          >
            <View
              style={[
                styles.positionDot,
                {
                  backgroundColor: colors.text,
                  borderColor: colors.background,
                },
              ]}
            />
          </Marker>
        )}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  sitePin: {
    width: 40,
    height: 40,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  positionDot: {
    width: 20,
    height: 20,
    borderRadius: radii.pill,
    borderWidth: 3,
  },
});
