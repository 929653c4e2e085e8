import type { JSX } from 'react';
import { Notice } from './Notice';

export interface ErrorNoticeProps {
  message: string | undefined;
}

/** Renders nothing without a `message`. */
export function ErrorNotice({ message }: ErrorNoticeProps): JSX.Element | null {
  return message ? <Notice tone="danger" message={message} /> : null;
}
