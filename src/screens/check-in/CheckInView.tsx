import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ComponentType, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { ErrorNotice } from '../../components/indicators/ErrorNotice';
import { Notice } from '../../components/indicators/Notice';
import { EdgeFade } from '../../components/layout/EdgeFade';
import { Stack } from '../../components/layout/Stack';
import { Typography } from '../../components/text/Typography';
import { SiteMap } from '../../containers/SiteMap';
import type { TabScreenProps } from '../../containers/TabScreen';
import { useStoreSelector } from '../../hooks/store';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useLivePosition } from '../../hooks/useLivePosition';
import { useNow } from '../../hooks/useNow';
import {
  selectCheckInSites,
  selectOpenCheckIn,
} from '../../redux/selectors/attendance';
import { selectSiteTimeZone } from '../../redux/selectors/identity';
import { useTheme } from '../../themes/theme';
import { radii, spacing } from '../../themes/tokens';
import { findLocationFlag, isForgotten } from '../../utils/attendance';
import { formatDay } from '../../utils/dates';
import { CheckOutEstimateSheet } from '../attendance/CheckOutEstimateSheet';
import { CheckInFigures } from './CheckInFigures';
import { LocationPrompts } from './LocationPrompts';
import { SiteChooser } from './SiteChooser';
import { useAttendanceTap } from './useAttendanceTap';
import { useCheckOutQuestion } from './useCheckOutQuestion';
import { useSelectedSite } from './useSelectedSite';

export interface CheckInViewProps {
  Frame: ComponentType<TabScreenProps>;
}

export function CheckInView({ Frame }: CheckInViewProps): JSX.Element {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const nowMs = useNow();
  const isReadOnly = useIsReadOnly();
  const position = useLivePosition();
  const question = useCheckOutQuestion();
  const sites = useStoreSelector(selectCheckInSites);
  const openCheckIn = useStoreSelector(selectOpenCheckIn);
  const { siteId, site, chooseSite } = useSelectedSite(
    openCheckIn,
    position.recentFix,
  );
  const timeZone = useStoreSelector(state => selectSiteTimeZone(state, siteId));
  const [isPromptVisible, setIsPromptVisible] = useState(false);
  const tap = useAttendanceTap(position, timeZone, () =>
    setIsPromptVisible(true),
  );
  const checkInHere = openCheckIn?.siteId === siteId ? openCheckIn : undefined;
  const savedFlag =
    checkInHere &&
    !position.isLocating &&
    !position.isDenied &&
    findLocationFlag(checkInHere);

  function handlePress(): void {
    if (checkInHere && isForgotten(checkInHere, nowMs)) {
      question.open();
    } else if (checkInHere) {
      void tap.run({
        checkInId: checkInHere.id,
        siteName: site?.name ?? t('tasks.formerSite'),
      });
    } else if (site) {
      void tap.run({ site });
    }
  }

  const footer =
    isReadOnly && !checkInHere ? (
      <Notice tone="neutral" message={t('checkIn.readOnly')} />
    ) : (
      <>
        <ErrorNotice message={tap.errorMessage} />
        <Button
          variant={checkInHere ? 'outline' : 'primary'}
          label={t(checkInHere ? 'checkIn.checkOut' : 'checkIn.checkIn')}
          isLoading={tap.isPending}
          onPress={handlePress}
        />
        <Typography variant="footnote" color="textSecondary" align="center">
          {t(
            openCheckIn && !checkInHere
              ? 'checkIn.endsOther'
              : 'checkIn.privacy',
          )}
        </Typography>
      </>
    );

  return (
    <Frame isScrollable gutter="none" footer={footer}>
      <View style={styles.map}>
        {site && <SiteMap fence={site} position={position.recentFix} />}
        <EdgeFade edge="top" height={56} />
        <IconButton
          variant="surface"
          icon={LocateFixed}
          label={t('checkIn.refreshLocation')}
          onPress={position.requestFix}
          style={styles.locateButton}
        />
      </View>
      <Stack
        gap="md"
        style={[styles.panel, { backgroundColor: colors.background }]}
      >
        <SiteChooser
          site={site}
          sites={sites}
          position={position.recentFix}
          onSelect={chooseSite}
        />
        {question.checkIn && (
          <Notice
            tone="warning"
            message={t('checkIn.forgotten.notice', {
              day: formatDay(question.checkIn.inAt, timeZone),
            })}
            actionLabel={t('checkIn.forgotten.answer')}
            onPress={question.open}
          />
        )}
        {savedFlag && (
          <Notice
            tone="warning"
            message={t(`checkIn.savedFlags.${savedFlag}`)}
          />
        )}
        <LocationPrompts
          position={position}
          canShowPrimer={!question.isOpen}
          isPromptVisible={isPromptVisible}
          onClosePrompt={() => setIsPromptVisible(false)}
        />
        <CheckInFigures
          site={site}
          timeZone={timeZone}
          position={position}
          checkIn={checkInHere}
        />
      </Stack>
      {question.checkIn && question.isOpen && (
        <CheckOutEstimateSheet
          checkIn={question.checkIn}
          onClose={question.close}
        />
      )}
    </Frame>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, minHeight: 84 },
  locateButton: {
    position: 'absolute',
    right: spacing.lg,
    bottom: radii.sheet + spacing.md,
  },
  panel: {
    marginTop: -radii.sheet,
    marginBottom: -spacing.md,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
});
