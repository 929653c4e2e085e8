import { CompanyChoiceScreen } from '../../screens/auth/CompanyChoiceScreen';
import { IgnoredLinkScreen } from '../../screens/auth/IgnoredLinkScreen';
import { InviteCodeScreen } from '../../screens/auth/InviteCodeScreen';
import { SignInCodeScreen } from '../../screens/auth/SignInCodeScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import { SignUpScreen } from '../../screens/auth/SignUpScreen';
import { InviteScreen } from '../../screens/people/InviteScreen';
import { MemberScreen } from '../../screens/people/MemberScreen';
import { PeopleScreen } from '../../screens/people/PeopleScreen';
import { AccountEffects } from '../../screens/settings/AccountEffects';
import { AccountScreen } from '../../screens/settings/AccountScreen';
import { DeleteAccountScreen } from '../../screens/settings/DeleteAccountScreen';
import { NewPasswordScreen } from '../../screens/settings/NewPasswordScreen';
import { TransferOwnershipScreen } from '../../screens/settings/TransferOwnershipScreen';
import { VerifyEmailScreen } from '../../screens/settings/VerifyEmailScreen';
import type { Feature, ScreenDefinitions } from './definition';

/** The first entry is the initial screen. */
export const SIGNED_OUT_SCREENS: ScreenDefinitions = {
  SignIn: { component: SignInScreen },
  SignInCode: { component: SignInCodeScreen, path: 'sign-in' },
  InviteCode: { component: InviteCodeScreen, path: 'invite' },
  CompanyChoice: { component: CompanyChoiceScreen },
  SignUp: { component: SignUpScreen },
};

export const ACCOUNTS_FEATURE: Feature = {
  screens: {
    People: { component: PeopleScreen, minimumRole: 'manager' },
    Invite: { component: InviteScreen, minimumRole: 'manager' },
    Member: { component: MemberScreen, minimumRole: 'manager' },
    Account: { component: AccountScreen },
    NewPassword: { component: NewPasswordScreen },
    VerifyEmail: { component: VerifyEmailScreen },
    TransferOwnership: {
      component: TransferOwnershipScreen,
      minimumRole: 'owner',
    },
    DeleteAccount: { component: DeleteAccountScreen },
    IgnoredSignInLink: { component: IgnoredLinkScreen, path: 'sign-in' },
    IgnoredInviteLink: { component: IgnoredLinkScreen, path: 'invite' },
  },
  Background: AccountEffects,
};
