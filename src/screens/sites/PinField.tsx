import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type JSX } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { FormTextField } from '../../components/forms/FormTextField';
import { Notice } from '../../components/indicators/Notice';
import { Stack } from '../../components/layout/Stack';
import { SiteMap } from '../../containers/SiteMap';
import { useServices } from '../../hooks/contexts';
import { useAction } from '../../hooks/useAction';
import { usePermission } from '../../hooks/usePermission';
import type { LocationResult } from '../../services/location/location';
import { formatCoordinates, parseCoordinates } from '../../utils/coordinates';
import { formatDistance } from '../../utils/distance';
import {
  DEFAULT_RADIUS_M,
  parseRadius,
  type SiteFormInput,
  type SiteFormOutput,
} from './site-form';

/** A vaguer pin would flag honest check-ins. */
const MAX_PIN_ACCURACY_M = 100;

export interface PinFieldProps {
  form: UseFormReturn<SiteFormInput, unknown, SiteFormOutput>;
}

export function PinField({
  form: { control, setValue },
}: PinFieldProps): JSX.Element {
  const { t } = useTranslation();
  const { location } = useServices();
  const permission = usePermission('location');
  const [pinText, radiusText] = useWatch({ control, name: ['pin', 'radiusM'] });
  const [failure, setFailure] = useState<LocationResult | null>(null);
  const pin = parseCoordinates(pinText);

  const locate = useAction(async () => {
    setFailure(null);
    await permission.request();
    const result = await location.getFix();
    if (
      result.status === 'located' &&
      result.fix.accuracyM <= MAX_PIN_ACCURACY_M
    ) {
      setValue('pin', formatCoordinates(result.fix), {
        shouldDirty: true,
        shouldValidate: true,
      });
    } else {
      setFailure(result);
    }
  });

  return (
    <Stack gap="sm">
      <FormTextField
        control={control}
        name="pin"
        icon={MapPin}
        label={t('sites.editor.pin')}
        placeholder={t('sites.editor.pinPlaceholder')}
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={() => setFailure(null)}
      />
      <Button
        variant="outline"
        size="compact"
        icon={LocateFixed}
        label={t('sites.editor.useLocation')}
        isLoading={locate.isPending}
        onPress={locate.run}
      />
      {failure?.status === 'denied' && (
        <Notice
          tone="warning"
          message={t('sites.editor.locationDenied')}
          actionLabel={t('checkIn.permission.openSettings')}
          onPress={permission.openSettings}
        />
      )}
      {failure?.status === 'unavailable' && (
        <Notice
          tone="warning"
          message={t('sites.editor.locationUnavailable')}
        />
      )}
      {failure?.status === 'located' && (
        <Notice
          tone="warning"
          message={t('sites.editor.locationImprecise', {
            accuracy: formatDistance(t, failure.fix.accuracyM),
          })}
        />
      )}
      {pin && (
        <SiteMap
          isCard
          fence={{
            ...pin,
            radiusM: parseRadius(radiusText) ?? DEFAULT_RADIUS_M,
          }}
          position={null}
        />
      )}
    </Stack>
  );
}
