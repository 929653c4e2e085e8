import type { Session } from '../../services/api/credentials';
import type { PasswordOffer } from '../../types/routes/accounts';

/** Carries the offer of a new password from the signed-out stack to the signed-in one. */
export const passwordOffers = new WeakMap<Session, PasswordOffer>();
