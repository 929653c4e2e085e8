import type { JSX } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../themes/theme';
import {
  SitesDrawing,
  TasksDrawing,
  ReviewDrawing,
  AnnouncementsDrawing,
  PeopleDrawing,
  ReportsDrawing,
  ScheduleDrawing,
} from './feature-drawings';
import {
  OfflineDrawing,
  FailureDrawing,
  SearchDrawing,
  CameraDrawing,
  MailDrawing,
} from './status-drawings';

const DRAWINGS = {
  sites: SitesDrawing,
  tasks: TasksDrawing,
  review: ReviewDrawing,
  announcements: AnnouncementsDrawing,
  people: PeopleDrawing,
  reports: ReportsDrawing,
  offline: OfflineDrawing,
  error: FailureDrawing,
  schedule: ScheduleDrawing,
  search: SearchDrawing,
  camera: CameraDrawing,
  mail: MailDrawing,
};

export type IllustrationName = keyof typeof DRAWINGS;

export interface IllustrationProps {
  name: IllustrationName;
  isCompact?: boolean;
}

const SIZES = { compact: 88, regular: 176 };
/** In a shorter window, the regular size pushes an empty state's action behind the tab bar. */
const MIN_REGULAR_WINDOW_HEIGHT = 700;

export function Illustration({
  name,
  isCompact = false,
}: IllustrationProps): JSX.Element {
  const { colors } = useTheme();
  const { height: windowHeight } = useWindowDimensions();
  const sideLength =
    isCompact || windowHeight < MIN_REGULAR_WINDOW_HEIGHT
      ? SIZES.compact
      : SIZES.regular;
  const Drawing = DRAWINGS[name];
  return (
    <View aria-hidden style={styles.container}>
      <Svg width={sideLength} height={sideLength} viewBox="0 0 176 176">
        <Circle
          cx={88}
          cy={88}
          r={86}
          fill="none"
          stroke={colors.outline}
          strokeOpacity={0.6}
          strokeDasharray="3 7"
        />
        <Circle cx={88} cy={88} r={70} fill={colors.surface} />
        <Drawing {...colors} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignSelf: 'center' } });
