import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { Row } from '../../components/layout/Row';
import { Stack } from '../../components/layout/Stack';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { Typography } from '../../components/text/Typography';
import type { Coordinates } from '../../services/views/views';
import type { Site } from '../../types/rows';
import { sortSitesByDistance } from '../../utils/check-in-site';
import { calculateDistanceMeters, formatDistance } from '../../utils/distance';

export interface SiteChooserProps {
  /** Undefined for an open check-in at a site that the member no longer has. */
  site: Site | undefined;
  sites: readonly Site[];
  position: Coordinates | null;
  onSelect: (siteId: string) => void;
}

export function SiteChooser({
  site,
  sites,
  position,
  onSelect,
}: SiteChooserProps): JSX.Element {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const options = sortSitesByDistance(sites, position).map(option => ({
    value: option.id,
    label: option.name,
    description: [
      position && formatDistance(t, calculateDistanceMeters(position, option)),
      option.addressText,
    ]
      .filter(Boolean)
      .join(' · '),
  }));

  return (
    <Row gap="md">
      <Stack style={styles.texts}>
        <Typography role="heading" variant="title" numberOfLines={2}>
          {site?.name ?? t('tasks.formerSite')}
        </Typography>
        {site?.addressText ? (
          <Typography variant="caption" color="textSecondary" numberOfLines={1}>
            {site.addressText}
          </Typography>
        ) : null}
      </Stack>
      {sites.some(other => other.id !== site?.id) && (
        <Touchable
          onPress={() => setIsSheetVisible(true)}
          style={styles.action}
        >
          <Typography variant="bodyStrong" color="success">
            {t('checkIn.change')}
          </Typography>
        </Touchable>
      )}
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('checkIn.chooseSite')}
        options={options}
        value={site?.id}
        onSelect={onSelect}
        onClose={() => setIsSheetVisible(false)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
  action: { justifyContent: 'center' },
});
