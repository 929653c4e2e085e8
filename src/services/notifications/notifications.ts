export interface LocalNotification {
  /** A notification replaces an earlier one with the same `id`. */
  id: string;
  title: string;
  body: string;
  /** The deep link that a tap opens, such as `siteattest://tasks/<id>`. */
  link: string;
  /** The translated name under which Android's settings list the channel. */
  channelName: string;
}

/** No method rejects: a notification is never worth failing an action for. */
export interface NotificationsService {
  showNotification(notification: LocalNotification): Promise<void>;
  scheduleNotification(
    notification: LocalNotification,
    atMs: number,
  ): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /**
   * Calls `listener` for each tap, including the one that launched the app,
   * and returns the unsubscribe function.
   */
  onPress(listener: (link: string) => void): () => void;
}
