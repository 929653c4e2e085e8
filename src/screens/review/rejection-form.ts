import type { TFunction } from 'i18next';
import { z } from 'zod';

export const MAX_REASON_LENGTH = 300;

export interface RejectionValues {
  commonReasons: string[];
  text: string;
}

export function joinReasons({ commonReasons, text }: RejectionValues): string {
  return [...commonReasons, text.trim()].filter(Boolean).join('. ');
}

/** The limit applies to the chosen and the typed reasons together. */
export function buildRejectionSchema(
  t: TFunction,
): z.ZodType<RejectionValues, RejectionValues> {
  return z
    .object({ commonReasons: z.array(z.string()), text: z.string() })
    .refine(values => joinReasons(values) !== '', {
      path: ['text'],
      error: t('review.rejectSheet.reasonRequired'),
    })
    .refine(values => joinReasons(values).length <= MAX_REASON_LENGTH, {
      path: ['text'],
      error: t('review.rejectSheet.reasonTooLong', {
        limit: MAX_REASON_LENGTH,
      }),
    });
}
