import type { JSX, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EdgeFade } from '../../components/layout/EdgeFade';
import { ZoomablePager } from '../../components/photos/ZoomablePager';
import { StoredPhoto } from '../../containers/StoredPhoto';
import { darkTheme, ThemeContext } from '../../themes/theme';
import { sizes, spacing } from '../../themes/tokens';
import type { Submission } from '../../types/rows';
import { SubmissionSummary } from './SubmissionSummary';

export interface SubmissionViewerProps {
  submission: Submission;
  /** Overlays the top of the photo. */
  header: ReactNode;
  footer: ReactNode;
}

export function SubmissionViewer({
  submission,
  header,
  footer,
}: SubmissionViewerProps): JSX.Element {
  const { t } = useTranslation();
  const safeArea = useSafeAreaInsets();
  const { photos } = submission;

  return (
    <ThemeContext value={darkTheme}>
      <View style={[styles.screen, { paddingBottom: safeArea.bottom }]}>
        <StatusBar barStyle="light-content" />
        <ZoomablePager
          pageCount={photos.length}
          renderPage={index => (
            // The photo is never cropped, since its edges are evidence too.
            <StoredPhoto
              photoId={photos[index]?.id ?? ''}
              size="full"
              resizeMode="contain"
              label={t('common.photoPosition', {
                position: index + 1,
                total: photos.length,
              })}
              style={[styles.photo, { marginTop: safeArea.top }]}
            />
          )}
        />
        <EdgeFade edge="top" height={safeArea.top + 2 * sizes.control} />
        <View style={[styles.header, { top: safeArea.top }]}>{header}</View>
        <ScrollView style={styles.summary} alwaysBounceVertical={false}>
          <SubmissionSummary submission={submission} />
        </ScrollView>
        <View style={styles.footer}>{footer}</View>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: darkTheme.colors.background },
  photo: { flex: 1, borderRadius: 0 },
  header: { position: 'absolute', left: 0, right: 0 },
  summary: {
    flexGrow: 0,
    maxHeight: '40%',
    marginTop: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  footer: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.md },
});
