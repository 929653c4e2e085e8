import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Image,
  StyleSheet,
  View,
  type ImageResizeMode,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '../../themes/theme';
import { Icon } from '../icons/Icon';
import { Pulse } from '../motion/Pulse';

export interface PhotoFrameProps {
  uri: string | null;
  state: 'loading' | 'ready' | 'unavailable';
  label: string;
  /** Sets the size. */
  style?: StyleProp<ViewStyle>;
  resizeMode?: ImageResizeMode;
}

export function PhotoFrame({
  uri,
  state,
  label,
  style,
  resizeMode = 'cover',
}: PhotoFrameProps): JSX.Element {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // Holds the URI instead of a flag, because a list recycles this component for other photos.
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const isLoading = state === 'loading';
  const isReady = state === 'ready' && uri !== null && uri !== failedUri;
  const isUnavailable = !isLoading && !isReady;

  return (
    <View
      accessible
      role="img"
      aria-label={
        isUnavailable ? t('common.photoUnavailable', { label }) : label
      }
      aria-busy={isLoading}
      style={[
        styles.frame,
        resizeMode === 'cover' && { backgroundColor: colors.neutralTint },
        style,
      ]}
    >
      {isLoading && (
        <Pulse
          style={[
            StyleSheet.absoluteFill,
            { backgroundColor: colors.selected },
          ]}
        />
      )}
      {isReady && (
        <Image
          source={{ uri }}
          resizeMode={resizeMode}
          onError={() => setFailedUri(uri)}
          style={styles.image}
        />
      )}
      {isUnavailable && <Icon icon={CloudOff} color="textSecondary" />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    overflow: 'hidden',
  },
  image: { position: 'absolute', width: '100%', height: '100%' },
});
