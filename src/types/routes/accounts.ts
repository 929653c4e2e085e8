export type SignedOutRoutes = {
  SignIn: undefined;
};

export type AccountRoutes = {};
