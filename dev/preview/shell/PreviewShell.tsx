import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useEffect, useState, type JSX } from 'react';
import iconUrl from '../icon.svg';
import type { PhoneHandle } from '../phone-handle';
import { AccountControls } from './AccountControls';
import { ConditionControls } from './ConditionControls';
import { MailInbox } from './MailInbox';
import { NotificationBanner } from './NotificationBanner';
import { ShareSheet } from './ShareSheet';
import { SubscriptionControls } from './SubscriptionControls';

/** The app runs in an iframe, so its window and modals have the phone's size. */
export function PreviewShell(): JSX.Element {
  const [phone, setPhone] = useState<PhoneHandle>();
  // Only a narrow window hides the panel.
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const closePanel = (): void => setIsPanelOpen(false);

  useEffect(
    () => phone?.osSettings.subscribe(() => setIsPanelOpen(true)),
    [phone],
  );

  return (
    <div className="shell" data-panel-open={isPanelOpen}>
      <main className="phone">
        <iframe
          title="SiteAttest"
          src="./phone.html"
          onLoad={event => setPhone(event.currentTarget.contentWindow?.phone)}
        />
        {phone && <NotificationBanner phone={phone} />}
        {phone && <ShareSheet phone={phone} />}
      </main>
      <button
        className="panel-toggle"
        aria-label="Preview controls"
        onClick={() => setIsPanelOpen(true)}
      >
        <SlidersHorizontal size={14} />
      </button>
      <aside className="panel">
        <header>
          <img src={iconUrl} alt="" width={36} />
          <h1>SiteAttest preview</h1>
          <a href="./" target="_blank" rel="noopener">
            New phone
          </a>
          <button className="pill panel-close" onClick={closePanel}>
            Done
          </button>
        </header>
        {phone && (
          <>
            <AccountControls phone={phone} onSignedIn={closePanel} />
            <ConditionControls controls={phone.controls} />
            <SubscriptionControls phone={phone} />
            <MailInbox
              onOpenLink={link => {
                phone.openLink(link);
                closePanel();
              }}
            />
          </>
        )}
      </aside>
    </div>
  );
}
