import { useState } from 'react';
import { Icon } from './Icon';

export function CopyButton({ text }: { text: string }) {
  const [copied, setCopied] = useState(false);
  return (
    <button
      className="square"
      title={`Copy ${text}`}
      onClick={() =>
        navigator.clipboard.writeText(text).then(() => setCopied(true))
      }
      onBlur={() => setCopied(false)}
    >
      <Icon name={copied ? 'check' : 'content_copy'} />
    </button>
  );
}
