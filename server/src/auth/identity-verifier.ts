import type { Provider } from '@atamakin/models';
import { createRemoteJWKSet, errors, jwtVerify, type JWTPayload, type JWTVerifyGetKey } from 'jose';
import { ApiError } from '../api-error';
import type { Clock } from '../time';

interface IdentityClaims {
  subject: string;
  email: string | null;
  nonce: string;
}

export interface IdentityVerifier {
  /** Gives nothing unless the provider issued this token, for our app, and it is still valid. */
  verify(provider: Provider, identityToken: string): Promise<IdentityClaims | undefined>;
}

interface ProviderSettings {
  issuers: string[];
  keysUrl: string;
  /** The audiences that mean our app. Without any, the provider is switched off. */
  clientIds: string[];
}

export const APPLE = {
  issuers: ['https://appleid.apple.com'],
  keysUrl: 'https://appleid.apple.com/auth/keys',
};

export const GOOGLE = {
  issuers: ['https://accounts.google.com', 'accounts.google.com'],
  keysUrl: 'https://www.googleapis.com/oauth2/v3/certs',
};

export function createIdentityVerifier(
  providers: Record<Provider, ProviderSettings>,
  clock: Clock,
): IdentityVerifier {
  const keys = { apple: remoteKeys(providers.apple), google: remoteKeys(providers.google) };
  return {
    async verify(provider, identityToken) {
      const { issuers, clientIds } = providers[provider];
      if (clientIds.length === 0) return undefined;
      try {
        const { payload } = await jwtVerify(identityToken, keys[provider], {
          algorithms: ['RS256'],
          issuer: issuers,
          audience: clientIds,
          requiredClaims: ['exp'],
          currentDate: clock(),
        });
        return toClaims(payload);
      } catch (error) {
        if (error instanceof errors.JOSEError) return undefined;
        throw error;
      }
    },
  };
}

/** Keys are fetched on first use and cached. An outage is not reported as a bad token. */
function remoteKeys({ keysUrl }: ProviderSettings): JWTVerifyGetKey {
  const findKey = createRemoteJWKSet(new URL(keysUrl));
  return async (header, token) => {
    if (typeof header.kid !== 'string') throw new errors.JWKSNoMatchingKey();
    try {
      return await findKey(header, token);
    } catch (cause) {
      if (cause instanceof errors.JWKSNoMatchingKey) throw cause;
      throw new ApiError('unavailable', 'The sign-in provider cannot be reached', { cause });
    }
  };
}

function toClaims({ sub, nonce, email, email_verified }: JWTPayload): IdentityClaims | undefined {
  if (typeof sub !== 'string' || typeof nonce !== 'string') return undefined;
  // Apple writes this claim as a boolean or as a string.
  const isVerified = email_verified === true || email_verified === 'true';
  return { subject: sub, nonce, email: isVerified && typeof email === 'string' ? email : null };
}
