import {useEffect, useState} from 'react';
import type {Preview} from '../preview';

const POLL_INTERVAL_MS = 1_500;

/** Shows the newest mail in the dev server's sink, which holds the sign-in code. */
export function MailControls({preview}: {preview: Preview}) {
  const [summary, setSummary] = useState('No mail yet');
  const {apiUrl} = preview.services.config;

  useEffect(() => {
    async function loadNewestMail() {
      try {
        const response = await fetch(`${apiUrl}/dev/mail`);
        const [mail]: {to: string; subject: string}[] = await response.json();
        setSummary(mail ? `To ${mail.to}: ${mail.subject}` : 'No mail yet');
      } catch {
        setSummary('The server is not running');
      }
    }
    // Polling only during email sign-in keeps the network log readable.
    const timer = setInterval(() => {
      if (preview.navigation.getFocusedEntry().route.name === 'EmailSignIn') {
        void loadNewestMail();
      }
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [apiUrl, preview]);

  return (
    <fieldset>
      <legend>Mail</legend>
      <p role="log" aria-label="Newest mail">
        {summary}
      </p>
    </fieldset>
  );
}
