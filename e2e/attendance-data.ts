import { MAIN_SITE_PIN } from '../dev/stand-ins/controlled-location';
import type { TestCompany } from './support/company';

const HOUR_MS = 3_600_000;
const FIX = { ...MAIN_SITE_PIN, accuracyM: 10, isMocked: false };

export function getTimeAgo(hourCount: number): Date {
  return new Date(Date.now() - hourCount * HOUR_MS);
}

/** Checks `company.staff` in on site, and out if `outAt` is given. */
export async function addCheckIn(
  { staff, site }: TestCompany,
  inAt: Date,
  outAt?: Date,
): Promise<void> {
  const id = await staff.pushOperation('checkIn', 'create', {
    siteId: site.id,
    inAt,
    fix: FIX,
  });
  if (outAt) {
    await staff.pushOperation('checkIn', 'update', { outAt, fix: FIX }, id);
  }
}
