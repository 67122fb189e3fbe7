import type { Tokens } from '@turnout/contract';
import { limitAsync, noop } from 'es-toolkit';
import type { Api } from '../../api';
import { AppError, isRefusal, localError } from '../../api/errors';
import type { Keystore } from '../../device/keystore';
import type { Clock } from '../clock';

type SignIn = Tokens & { deviceId: string };

interface Secret {
  signIn: SignIn | null;
  /** Refresh tokens of sign-ins that ended on this device and are not yet revoked on the server. */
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
  /** Called when the refresh token is rejected or missing. Never called for a network error. */
  onEnded?: () => void;

  constructor(
    private readonly keystore: Keystore,
    private readonly clock: Clock,
    private readonly api: Pick<Api, 'refresh' | 'signOut'>,
  ) {}

  /** Selects the active sign-in. Its tokens are read from the keystore on first use. */
  setDeviceId(deviceId: string | null) {
    this.deviceId = deviceId;
    this.tokens = null;
    this.renewal = null;
  }

  /** Stores `signIn`, and queues the previous sign-in for `revokeEndedSignIns`. */
  async replaceSignIn(signIn: SignIn | null) {
    try {
      await this.updateSecret(stored => ({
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

  /** Rejects if a token could not be revoked, so that the caller can retry. */
  async revokeEndedSignIns() {
    for (const refreshToken of (await this.readSecret()).ended) {
      await this.api.signOut({ body: { refreshToken } }).catch(error => {
        if (!isRefusal(error) && !isUnauthorized(error)) {
          throw error;
        }
      });
      await this.updateSecret(secret => ({
        ...secret,
        ended: secret.ended.filter(token => token !== refreshToken),
      }));
    }
  }

  /** Concurrent callers share one refresh request. */
  async accessToken(refusedToken?: string): Promise<string> {
    if (this.tokens && this.isUsable(this.tokens, refusedToken)) {
      return this.tokens.accessToken;
    }
    this.renewal ??= this.renewTokens(refusedToken).finally(() => {
      this.renewal = null;
    });
    return (await this.renewal).accessToken;
  }

  private isUsable({ accessToken, expiresAt }: Tokens, refusedToken?: string) {
    return (
      accessToken !== refusedToken &&
      Date.parse(expiresAt) - this.clock.now() > expiryMarginMs
    );
  }

  private async renewTokens(refusedToken?: string): Promise<Tokens> {
    const { deviceId } = this;
    // Another browser tab may have rotated the tokens, so the in-memory copy is not used.
    const { signIn } = await this.readSecret();
    let tokens: Tokens | null = signIn?.deviceId === deviceId ? signIn : null;
    if (tokens && !this.isUsable(tokens, refusedToken)) {
      tokens = await this.refreshTokens(tokens.refreshToken);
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

  private async refreshTokens(refreshToken: string): Promise<Tokens | null> {
    const next = await this.api
      .refresh({ body: { refreshToken } })
      .catch(error => (isUnauthorized(error) ? null : Promise.reject(error)));
    // If this write fails, the stored token still works: its successor is unused.
    await this.updateSecret(secret =>
      secret.signIn?.refreshToken === refreshToken
        ? { ...secret, signIn: next && { ...secret.signIn, ...next } }
        : secret,
    ).catch(noop);
    return next;
  }

  private async readSecret(): Promise<Secret> {
    const json = await this.keystore.read();
    return json ? (JSON.parse(json) as Secret) : { signIn: null, ended: [] };
  }

  private readonly updateSecret = limitAsync(
    async (edit: (secret: Secret) => Secret) => {
      const next = edit(await this.readSecret());
      await (next.signIn || next.ended.length > 0
        ? this.keystore.write(JSON.stringify(next))
        : this.keystore.clear());
    },
    1,
  );
}
