import { openURL } from 'expo-linking';
import { t } from 'i18next';
import { showToast } from './toast';

/** Opens a page outside the app, and says so when the phone cannot. */
export function openLink(url: string): void {
  openURL(url).catch(() => showToast('error', t('settings.linkFailed')));
}
