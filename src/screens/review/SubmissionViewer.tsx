import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import { useState, type JSX, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/buttons/IconButton';
import { EdgeFade } from '../../components/layout/EdgeFade';
import { ZoomablePager } from '../../components/photos/ZoomablePager';
import { StoredPhoto } from '../../containers/StoredPhoto';
import { darkTheme, ThemeContext } from '../../themes/theme';
import { spacing } from '../../themes/tokens';
import type { Submission } from '../../types/rows';
import { SubmissionSummary } from './SubmissionSummary';

export interface SubmissionViewerProps {
  submission: Submission;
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
  const [isPhotoExpanded, setIsPhotoExpanded] = useState(false);
  const { photos } = submission;

  return (
    <ThemeContext value={darkTheme}>
      <View
        style={[
          styles.screen,
          {
            paddingTop: safeArea.top,
            paddingBottom: Math.max(safeArea.bottom, spacing.md),
          },
        ]}
      >
        <StatusBar barStyle="light-content" />
        {header}
        <View style={styles.photo}>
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
                style={styles.photo}
              />
            )}
          />
          <IconButton
            variant="overlay"
            icon={isPhotoExpanded ? Minimize2 : Maximize2}
            label={t(
              isPhotoExpanded
                ? 'review.viewer.showDetails'
                : 'review.viewer.expandPhoto',
            )}
            onPress={() => setIsPhotoExpanded(!isPhotoExpanded)}
            style={styles.expand}
          />
        </View>
        {!isPhotoExpanded && (
          <View style={styles.summary}>
            <ScrollView
              contentContainerStyle={styles.summaryContent}
              alwaysBounceVertical={false}
            >
              <SubmissionSummary submission={submission} />
            </ScrollView>
            <EdgeFade edge="bottom" height={spacing.md} />
          </View>
        )}
        <View style={styles.footer}>{footer}</View>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: darkTheme.colors.background },
  photo: { flex: 1, borderRadius: 0 },
  expand: { position: 'absolute', top: 0, right: spacing.md },
  summary: { maxHeight: '40%', marginTop: spacing.xs },
  summaryContent: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
});
