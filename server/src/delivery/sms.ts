class GatewayError extends Error {
  constructor(readonly responseCode: number) {
    super(`The SMS gateway answered ${responseCode}.`);
  }
}

/** Calls the gateway as Kannel's `sendsms` is called. */
export async function sendSms(
  gateway: string,
  to: string,
  text: string,
): Promise<void> {
  const url = new URL(gateway);
  url.searchParams.set('to', to);
  url.searchParams.set('text', text);
  // Otherwise Kannel turns each character outside the GSM alphabet into a question mark.
  if (/[^\p{ASCII}]|`/u.test(text)) {
    url.searchParams.set('coding', '2');
    url.searchParams.set('charset', 'UTF-8');
  }
  const response = await fetch(url, {
    redirect: 'error',
    signal: AbortSignal.timeout(15_000),
  });
  await response.arrayBuffer();
  if (!response.ok) {
    throw new GatewayError(response.status);
  }
}
