import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { JSX, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/buttons/IconButton';
import { Touchable } from '../../components/buttons/Touchable';
import { Typography } from '../../components/text/Typography';
import { StoredPhoto } from '../../containers/StoredPhoto';
import { darkTheme, ThemeContext } from '../../themes/theme';
import { radii, spacing } from '../../themes/tokens';
import type { Photo } from '../../types/rows';
import { formatDateTime } from '../../utils/dates';

export interface PhotoGridProps {
  photos: Photo[];
  timeZone: string;
  onRemove?: (photoId: string) => void;
  /** Fills the cell after the last photo. */
  nextTile?: ReactNode;
}

export function PhotoGrid({
  photos,
  timeZone,
  onRemove,
  nextTile,
}: PhotoGridProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const photoIds = photos.map(photo => photo.id);

  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <View key={photo.id} style={styles.cell}>
          <Touchable
            style={styles.fill}
            onPress={() =>
              navigation.navigate('PhotoViewer', {
                photoIds,
                initialIndex: index,
              })
            }
          >
            <StoredPhoto
              photoId={photo.id}
              size="thumbnail"
              label={t('common.photoPosition', {
                position: index + 1,
                total: photos.length,
              })}
              style={styles.photo}
            />
            <ThemeContext value={darkTheme}>
              <Typography variant="chip" style={styles.stamp}>
                {formatDateTime(photo.takenAt, timeZone)}
              </Typography>
            </ThemeContext>
          </Touchable>
          {onRemove && (
            <View style={styles.remove}>
              <IconButton
                variant="overlay"
                icon={X}
                label={t('tasks.proof.removePhoto', { position: index + 1 })}
                onPress={() => onRemove(photo.id)}
              />
            </View>
          )}
        </View>
      ))}
      {nextTile && (
        <View style={photos.length % 2 === 0 ? styles.wideCell : styles.cell}>
          {nextTile}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.md,
  },
  cell: { width: '48.3%', aspectRatio: 0.87 },
  wideCell: { width: '100%', minHeight: 120 },
  fill: { flex: 1 },
  photo: { flex: 1, borderRadius: radii.card },
  remove: { position: 'absolute', top: spacing.xs, right: spacing.xs },
  stamp: {
    position: 'absolute',
    left: spacing.sm,
    bottom: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.chip,
    overflow: 'hidden',
    backgroundColor: darkTheme.colors.scrim,
  },
});
