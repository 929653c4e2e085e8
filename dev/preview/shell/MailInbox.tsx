import axios from 'axios';
import { useEffect, useState, type JSX } from 'react';
import { API_URL } from '../api-url';
import type { CaughtMail } from '../caught-mail';
import { MailDialog } from './MailDialog';

const POLL_INTERVAL_MS = 2000;

export interface MailInboxProps {
  onOpenLink: (link: string) => void;
}

export function MailInbox({ onOpenLink }: MailInboxProps): JSX.Element {
  const [mails, setMails] = useState<CaughtMail[] | null>([]);
  const [openMail, setOpenMail] = useState<CaughtMail | null>(null);

  useEffect(() => {
    function loadMails(): void {
      axios.get<CaughtMail[]>(`${API_URL}/dev/mail`).then(
        response => setMails(response.data),
        () => setMails(null),
      );
    }
    loadMails();
    const intervalId = setInterval(loadMails, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  return (
    <section className="inbox">
      <h2>Caught mail</h2>
      {mails === null && <p role="alert">No answer from {API_URL}.</p>}
      {mails?.length === 0 && (
        <small>
          Invites and sign-in links that the server sends land here.
        </small>
      )}
      {mails?.map(mail => (
        <button key={mail.id} onClick={() => setOpenMail(mail)}>
          <strong>{mail.subject}</strong>
          <small>
            {mail.to} · {new Date(mail.receivedAt).toLocaleString()}
          </small>
        </button>
      ))}
      {openMail && (
        <MailDialog
          mail={openMail}
          onClose={() => setOpenMail(null)}
          onOpenLink={onOpenLink}
        />
      )}
    </section>
  );
}
