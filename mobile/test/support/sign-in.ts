import { press, type } from './app';

async function submitForm(action, { email, password }) {
  await press(action);
  await type('E-mail', email);
  await type('Password', password);
  await press(action);
}

/** From the Welcome screen. */
export function signUp(credentials) {
  return submitForm('Create account', credentials);
}

/** From the Welcome screen. */
export function signIn(credentials) {
  return submitForm('Sign in', credentials);
}
