import type { JSX, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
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
  summary: {
    flexGrow: 0,
    maxHeight: '40%',
    marginTop: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
});
