import type { Tokens } from '@turnout/contract';
import { Mutex, noop } from 'es-toolkit';
import type { Api } from '../../api';
import { AppError, isRefusal, localError } from '../../api/errors';
import type { Keystore } from '../../device/keystore';
import type { Clock } from '../clock';

type SignIn = Tokens & { deviceId: string };

interface Secret {
  signIn: SignIn | null;
  /** Refresh tokens of sign-ins that ended here, of which the server has yet to hear. */
  ended: string[];
}

const expiryMarginMs = 60_000;

const isUnauthorized = (error: unknown) =>
  error instanceof AppError && error.status === 401;

/** The tokens in the keystore, and their renewal. */
export class Credentials {
  private deviceId: string | null = null;
  private tokens: Tokens | null = null;
  private renewal: Promise<Tokens> | null = null;
  private readonly writing = new Mutex();
  /** Called when the sign-in is over by the server's word. A timeout never does that. */
  onEnded?: () => void;

  constructor(
    private readonly keystore: Keystore,
    private readonly clock: Clock,
    private readonly api: Pick<Api, 'refresh' | 'signOut'>,
  ) {}

  /** Names the sign-in to act as, whose tokens are read when first needed. */
  setDeviceId(deviceId: string | null) {
    this.deviceId = deviceId;
    this.tokens = null;
    this.renewal = null;
  }

  /** Stores a new sign-in, or none. The one that it replaces is ended when the server can be told. */
  async replaceSignIn(signIn: SignIn | null) {
    try {
      await this.change(stored => ({
        signIn,
        ended: [
          ...stored.ended,
          ...(stored.signIn ? [stored.signIn.refreshToken] : []),
        ],
      }));
    } catch (error) {
      if (!signIn) {
        throw error;
      }
      // An entry that can no longer be decrypted would otherwise fail every sign-in.
      const secret: Secret = { signIn, ended: [] };
      await this.keystore.write(JSON.stringify(secret));
    }
  }

  /** Rejects while any is left to tell. */
  async revokeEndedSignIns() {
    for (const refreshToken of (await this.read()).ended) {
      await this.api.signOut({ body: { refreshToken } }).catch(error => {
        if (!isRefusal(error) && !isUnauthorized(error)) {
          throw error;
        }
      });
      await this.change(held => ({
        ...held,
        ended: held.ended.filter(token => token !== refreshToken),
      }));
    }
  }

  /** Any number of callers share one refresh. */
  async accessToken(refused?: string): Promise<string> {
    if (this.tokens && this.isUsable(this.tokens, refused)) {
      return this.tokens.accessToken;
    }
    this.renewal ??= this.renew(refused).finally(() => {
      this.renewal = null;
    });
    return (await this.renewal).accessToken;
  }

  private isUsable({ accessToken, expiresAt }: Tokens, refused?: string) {
    return (
      accessToken !== refused &&
      Date.parse(expiresAt) - this.clock.now() > expiryMarginMs
    );
  }

  private async renew(refused?: string): Promise<Tokens> {
    const { deviceId } = this;
    // Read afresh, since another browser tab may have rotated them.
    const { signIn } = await this.read();
    let tokens: Tokens | null = signIn?.deviceId === deviceId ? signIn : null;
    if (tokens && !this.isUsable(tokens, refused)) {
      tokens = await this.rotate(tokens.refreshToken);
    }
    if (deviceId === null || deviceId !== this.deviceId) {
      throw localError('signed_out', 401);
    }
    if (!tokens) {
      this.onEnded?.();
      throw localError('signed_out', 401);
    }
    this.tokens = tokens;
    return tokens;
  }

  private async rotate(refreshToken: string): Promise<Tokens | null> {
    const next = await this.api
      .refresh({ body: { refreshToken } })
      .catch(error => (isUnauthorized(error) ? null : Promise.reject(error)));
    // If this write fails, the stored token still works: its successor is unused.
    await this.change(held =>
      held.signIn?.refreshToken === refreshToken
        ? { ...held, signIn: next && { ...held.signIn, ...next } }
        : held,
    ).catch(noop);
    return next;
  }

  private async read(): Promise<Secret> {
    const json = await this.keystore.read();
    return json ? (JSON.parse(json) as Secret) : { signIn: null, ended: [] };
  }

  private async change(edit: (held: Secret) => Secret) {
    await this.writing.acquire();
    try {
      const next = edit(await this.read());
      await (next.signIn || next.ended.length > 0
        ? this.keystore.write(JSON.stringify(next))
        : this.keystore.clear());
    } finally {
      this.writing.release();
    }
  }
}
