import { useQuery } from '@tanstack/react-query';
import type { Letter } from '../inbox/letter';
import { accounts, type SamplePerson } from '../sample/people';
import { sitePaths } from '../site/paths';
import { CopyButton } from './CopyButton';
import { Section } from './Section';
import type { PanelStatus } from './status';

const AccountCard = ({ role, displayName, identifier }: SamplePerson) => (
  <li className="card">
    <div>
      <strong>
        {displayName} <span className="tag">{role}</span>
      </strong>
      <small>{identifier}</small>
    </div>
    <CopyButton text={identifier} />
  </li>
);

const InboxCard = ({ channel, to, text, code, receivedAt }: Letter) => (
  <li className="card">
    <div>
      {code ? <code>{code}</code> : <span>{text}</span>}
      <small>{to}</small>
      <small>
        {channel === 'sms' ? 'SMS' : 'Mail'},{' '}
        {new Date(receivedAt).toLocaleTimeString()}
      </small>
    </div>
    {code && <CopyButton text={code} />}
  </li>
);

export function SignInHelp() {
  const { data, isError } = useQuery<PanelStatus>({
    queryKey: [sitePaths.status],
    queryFn: async () => (await fetch(sitePaths.status)).json(),
    refetchInterval: 1000,
    networkMode: 'always',
    retry: false,
  });

  return (
    <aside aria-label="Signing in">
      {isError && (
        <p role="alert">
          The dev server is not answering. Start it with npm run dev.
        </p>
      )}
      <Section icon="badge" title="Sample accounts">
        <p>
          Enter an address on a phone, then its code from the inbox. Any other
          address or number starts with nothing.
        </p>
        <ul>
          {Object.values(accounts).map(account => (
            <AccountCard key={account.identifier} {...account} />
          ))}
        </ul>
      </Section>
      <Section icon="inbox" title="Inbox">
        {!data?.letters.length && (
          <p>Mail and SMS from the server arrive here.</p>
        )}
        <ul>
          {data?.letters.map(letter => (
            <InboxCard key={letter.id} {...letter} />
          ))}
        </ul>
      </Section>
      {data && <p className="last">The API is at {data.serverUrl}</p>}
    </aside>
  );
}
