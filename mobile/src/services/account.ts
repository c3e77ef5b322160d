import {
  nonceSchema,
  signedInSchema,
  userSchema,
  type Credentials,
  type PlatformCredentials,
  type Settings,
  type SignedIn,
  type User,
} from '@atamakin/models';
import type { AxiosInstance } from 'axios';

export async function signUp(http: AxiosInstance, credentials: Credentials): Promise<SignedIn> {
  const { data } = await http.post('/v1/auth/sign-up', credentials);
  return signedInSchema.parse(data);
}

export async function signIn(http: AxiosInstance, credentials: Credentials): Promise<SignedIn> {
  const { data } = await http.post('/v1/auth/sign-in', credentials);
  return signedInSchema.parse(data);
}

export async function requestNonce(http: AxiosInstance): Promise<string> {
  const { data } = await http.post('/v1/auth/nonce', {});
  return nonceSchema.parse(data).nonce;
}

export async function signInWithPlatform(
  http: AxiosInstance,
  credentials: PlatformCredentials,
): Promise<SignedIn> {
  const { data } = await http.post('/v1/auth/platform', credentials);
  return signedInSchema.parse(data);
}

export async function signOut(http: AxiosInstance): Promise<void> {
  await http.post('/v1/auth/sign-out', {});
}

export async function requestDeletion(http: AxiosInstance): Promise<void> {
  await http.delete('/v1/me');
}

export async function fetchUser(http: AxiosInstance): Promise<User> {
  const { data } = await http.get('/v1/me');
  return userSchema.parse(data);
}

export async function uploadSettings(
  http: AxiosInstance,
  changes: Partial<Settings>,
): Promise<User> {
  const { data } = await http.patch('/v1/me', changes);
  return userSchema.parse(data);
}
