import type { Schemas } from '../rows';

/** Proof of an email that has no company: its password, or the token from a mailed code. */
export type LoginProof = Schemas['Credentials'];

export type SignedOutRoutes = {
  SignIn: undefined;
  SignInCode: { email?: string; code?: string } | undefined;
  InviteCode: { code?: string; proof?: LoginProof } | undefined;
  CompanyChoice: { proof: LoginProof; hasLogin: boolean };
  SignUp:
    | {
        invite?: Schemas['InvitePreview'] & { code: string };
        proof?: LoginProof;
      }
    | undefined;
};

export type PasswordOffer = Exclude<
  Schemas['MagicCodeResponse']['passwordState'],
  'none'
>;

export type AccountRoutes = {
  People: undefined;
  Invite: undefined;
  Member: { memberId: string };
  Account: undefined;
  NewPassword: { offer: PasswordOffer } | undefined;
  VerifyEmail: undefined;
  TransferOwnership: undefined;
  DeleteAccount: undefined;
  IgnoredSignInLink: undefined;
  IgnoredInviteLink: undefined;
};
