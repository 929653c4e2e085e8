export type BillingRoutes = {
  Subscription: undefined;
  AnnouncementDetail: { announcementId: string };
  AnnouncementComposer: undefined;
};
