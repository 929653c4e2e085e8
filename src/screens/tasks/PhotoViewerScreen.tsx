import X from 'lucide-react-native/icons/x';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/buttons/IconButton';
import { ZoomablePager } from '../../components/photos/ZoomablePager';
import { StoredPhoto } from '../../containers/StoredPhoto';
import { darkTheme, ThemeContext } from '../../themes/theme';
import { spacing } from '../../themes/tokens';
import type { RouteProps } from '../../types/routes/routes';

export function PhotoViewerScreen({
  route,
  navigation,
}: RouteProps<'PhotoViewer'>): JSX.Element {
  const { photoIds, initialIndex } = route.params;
  const { t } = useTranslation();
  const safeArea = useSafeAreaInsets();

  return (
    <ThemeContext value={darkTheme}>
      <View style={styles.screen}>
        <StatusBar barStyle="light-content" />
        <ZoomablePager
          pageCount={photoIds.length}
          initialIndex={initialIndex}
          dotsBottomInset={safeArea.bottom + spacing.lg}
          renderPage={index => (
            <StoredPhoto
              photoId={photoIds[index] ?? ''}
              size="full"
              resizeMode="contain"
              label={t('common.photoPosition', {
                position: index + 1,
                total: photoIds.length,
              })}
              style={styles.screen}
            />
          )}
        />
        <View style={[styles.close, { top: safeArea.top + spacing.sm }]}>
          <IconButton
            variant="overlay"
            icon={X}
            label={t('common.close')}
            onPress={() => navigation.goBack()}
          />
        </View>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: darkTheme.colors.background },
  close: { position: 'absolute', left: spacing.lg },
});
