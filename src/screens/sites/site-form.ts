import type { TFunction } from 'i18next';
import { z } from 'zod';
import type { Coordinates } from '../../services/views/views';
import type { OperationInput } from '../../types/queue';
import type { Site } from '../../types/rows';
import { pickChangedFields } from '../../utils/collections';
import { formatCoordinates, parseCoordinates } from '../../utils/coordinates';
import { createId } from '../../utils/ids';

export const MAX_NAME_LENGTH = 100;
export const MAX_ADDRESS_LENGTH = 200;
export const DEFAULT_RADIUS_M = 100;
const MIN_RADIUS_M = 50;
const MAX_RADIUS_M = 1000;

export interface SiteFormInput {
  name: string;
  addressText: string;
  pin: string;
  radiusM: string;
  timeZone: string;
  memberIds: string[];
}

export interface SiteFormOutput extends Omit<SiteFormInput, 'pin' | 'radiusM'> {
  pin: Coordinates;
  radiusM: number;
}

/** Accepts "150", "150 m" and "1,000". Returns null outside the allowed range. */
export function parseRadius(text: string): number | null {
  const digits = text
    .trim()
    .replace(/\s*m$/i, '')
    .replace(/^1[.,\s]000$/, '1000');
  const radiusM = /^\d+$/.test(digits) ? Number(digits) : NaN;
  return radiusM >= MIN_RADIUS_M && radiusM <= MAX_RADIUS_M ? radiusM : null;
}

function parseOrReject<TValue>(
  parse: (text: string) => TValue | null,
  message: string,
) {
  return (text: string, context: z.RefinementCtx): TValue => {
    const value = parse(text);
    if (value === null) {
      context.addIssue({ code: 'custom', message });
    }
    return value ?? z.NEVER;
  };
}

export function createSiteSchema(
  t: TFunction,
): z.ZodType<SiteFormOutput, SiteFormInput> {
  return z.object({
    name: z
      .string()
      .trim()
      .min(1, t('sites.editor.nameRequired'))
      .max(MAX_NAME_LENGTH),
    addressText: z.string().trim().max(MAX_ADDRESS_LENGTH),
    pin: z
      .string()
      .trim()
      .min(1, t('sites.editor.pinRequired'))
      .transform(parseOrReject(parseCoordinates, t('sites.editor.pinInvalid'))),
    radiusM: z
      .string()
      .transform(parseOrReject(parseRadius, t('sites.editor.radiusInvalid'))),
    timeZone: z.string(),
    memberIds: z.array(z.string()),
  });
}

export function buildSiteFormInput(
  site: Site,
  memberIds: string[],
): SiteFormInput {
  const { name, addressText, timeZone } = site;
  return {
    name,
    addressText,
    timeZone,
    memberIds,
    pin: formatCoordinates(site),
    radiusM: String(site.radiusM),
  };
}

export function buildSiteCreation({
  pin,
  ...fields
}: SiteFormOutput): OperationInput {
  return {
    entity: 'site',
    op: 'create',
    entityId: createId(),
    payload: { ...fields, ...pin },
  };
}

/** Holds only what the member changed, so that it cannot undo someone else's edit. */
export function buildSiteUpdate(
  siteId: string,
  original: SiteFormOutput,
  values: SiteFormOutput,
): OperationInput {
  const {
    pin: originalPin,
    memberIds: originalIds,
    ...originalFields
  } = original;
  const { pin, memberIds, ...fields } = values;
  const isPinMoved = pin.lat !== originalPin.lat || pin.lng !== originalPin.lng;
  const payload = {
    ...pickChangedFields(originalFields, fields),
    ...(isPinMoved && pin),
    addedMemberIds: memberIds.filter(id => !originalIds.includes(id)),
    removedMemberIds: originalIds.filter(id => !memberIds.includes(id)),
  };
  return { entity: 'site', op: 'update', entityId: siteId, payload };
}
