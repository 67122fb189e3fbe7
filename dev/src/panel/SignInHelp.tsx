import { useQuery } from '@tanstack/react-query';
import { sitePaths } from '../site/paths';
import { CopyButton } from './CopyButton';
import { Section } from './Section';
import type { InboxEntry, PanelStatus, SampleAccount } from './status';

const AccountCard = ({ role, displayName, identifier }: SampleAccount) => (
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

const InboxCard = ({ to, text, code, at }: InboxEntry) => (
  <li className="card">
    <div>
      {code ? <code>{code}</code> : <span>{text}</span>}
      <small>{to}</small>
      <small>{new Date(at).toLocaleTimeString()}</small>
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
          {data?.accounts
            ? 'Enter an address on a phone, then its code from the inbox. Any other address or number starts with nothing.'
            : 'Setting up the sample organization…'}
        </p>
        <ul>
          {data?.accounts?.map(account => (
            <AccountCard key={account.identifier} {...account} />
          ))}
        </ul>
      </Section>
      <Section icon="inbox" title="Inbox">
        {!data?.inbox.length && (
          <p>Mail and SMS from the server arrive here.</p>
        )}
        <ul>
          {data?.inbox.map(entry => (
            <InboxCard key={entry.at + entry.to} {...entry} />
          ))}
        </ul>
      </Section>
    </aside>
  );
}
