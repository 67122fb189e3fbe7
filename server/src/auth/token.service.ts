import { Injectable } from '@nestjs/common';
import type { Tokens } from '@turnout/contract';
import { errors, jwtVerify, SignJWT } from 'jose';
import { webcrypto } from 'node:crypto';
import { Refusal } from '../http/refusal';
import { Settings } from '../settings/settings';
import { isSameSecret, keyedHash } from './secrets';

export const invalidToken = () =>
  new Refusal(401, 'token_invalid', 'Sign in to continue.');

export const signedOut = () =>
  new Refusal(401, 'signed_out', 'This device was signed out. Sign in again.');

/** Issues and verifies tokens. Callers must check in the database that the sign-in still exists. */
@Injectable()
export class TokenService {
  private readonly accessKey: Promise<webcrypto.CryptoKey>;

  constructor(private readonly settings: Settings) {
    this.accessKey = webcrypto.subtle.importKey(
      'raw',
      Buffer.from(keyedHash(settings, 'access')),
      { name: 'HMAC', hash: 'SHA-256' },
      false,
      ['sign', 'verify'],
    );
  }

  async issue(deviceId: string, generation: number): Promise<Tokens> {
    const expiresSec =
      Math.ceil(Date.now() / 1000) + this.settings.ACCESS_TOKEN_SECONDS;
    return {
      accessToken: await new SignJWT({ sub: deviceId, exp: expiresSec })
        .setProtectedHeader({ alg: 'HS256' })
        .sign(await this.accessKey),
      refreshToken: this.createRefreshToken(deviceId, generation),
      expiresAt: new Date(expiresSec * 1000).toISOString(),
    };
  }

  /** The id of the sign-in that this access token belongs to. */
  async verifyAccessToken(token: string): Promise<string> {
    try {
      const { payload } = await jwtVerify<{ sub: string }>(
        token,
        await this.accessKey,
        {
          algorithms: ['HS256'],
        },
      );
      return payload.sub;
    } catch (error) {
      throw error instanceof errors.JWTExpired
        ? new Refusal(401, 'token_expired', 'The access token has expired.')
        : invalidToken();
    }
  }

  verifyRefreshToken(token: string): { deviceId: string; generation: number } {
    const [deviceId = '', number] = token.split('.');
    const generation = Number(number);
    if (!isSameSecret(token, this.createRefreshToken(deviceId, generation))) {
      throw invalidToken();
    }
    return { deviceId, generation };
  }

  private createRefreshToken(deviceId: string, generation: number): string {
    const signature = keyedHash(this.settings, 'refresh', deviceId, generation);
    return `${deviceId}.${generation}.${signature}`;
  }
}
