import type { JSX } from 'react';
import { resolveAppLink, type CaughtMail } from '../caught-mail';
import { useAction } from './use-action';

export interface MailDialogProps {
  mail: CaughtMail;
  onClose: () => void;
  onOpenLink: (link: string) => void;
}

export function MailDialog({
  mail,
  onClose,
  onOpenLink,
}: MailDialogProps): JSX.Element {
  const { errorMessage, runAction } = useAction();

  function interceptLinks(mailDocument: Document | null): void {
    mailDocument?.querySelectorAll('a').forEach(anchor =>
      anchor.addEventListener('click', event => {
        event.preventDefault();
        runAction(async () => {
          onOpenLink(await resolveAppLink(anchor.href));
          onClose();
        });
      }),
    );
  }

  return (
    <dialog
      className="mail"
      aria-label={mail.subject}
      ref={dialog => dialog?.showModal()}
      onClose={onClose}
    >
      <header>
        <div>
          <strong>{mail.subject}</strong>
          <small>To {mail.to}</small>
        </div>
        <button className="pill" onClick={onClose}>
          Close
        </button>
      </header>
      {errorMessage && <p role="alert">{errorMessage}</p>}
      {mail.html === null ? (
        <pre>{mail.text}</pre>
      ) : (
        <iframe
          title="Message"
          sandbox="allow-same-origin"
          srcDoc={mail.html}
          onLoad={event => interceptLinks(event.currentTarget.contentDocument)}
        />
      )}
    </dialog>
  );
}
