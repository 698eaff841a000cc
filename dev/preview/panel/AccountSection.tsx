import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { TEST_LOGINS } from '../../seed/testLogins';
import { devApiClient } from '../devApiClient';
import { Section } from './controls';
import type { SectionProps } from './SectionProps';

const INBOX_POLL_INTERVAL_MS = 1500;
const VISIBLE_MAIL_COUNT = 3;

export function AccountSection({ preview, runAction }: SectionProps): ReactElement {
  const { data: inbox = [] } = useQuery({
    queryKey: ['inbox'],
    queryFn: devApiClient.getInbox,
    refetchInterval: INBOX_POLL_INTERVAL_MS,
  });
  return (
    <Section title="Test logins and mail">
      <div className="buttons">
        {TEST_LOGINS.map(({ username, description }) => (
          <button
            key={username}
            title={description}
            aria-pressed={preview.getUsername() === username}
            onClick={() => runAction(() => preview.signIn(username))}
          >
            {username}
          </button>
        ))}
      </div>
      {inbox.length === 0 && <p>Sign-in codes that the API sends appear here.</p>}
      {inbox.slice(0, VISIBLE_MAIL_COUNT).map((mail, index) => (
        <details key={inbox.length - index}>
          <summary className="row">
            {mail.to} <strong>{mail.code ?? mail.subject}</strong>
          </summary>
          <p className="mail-text">{mail.text}</p>
        </details>
      ))}
    </Section>
  );
}
