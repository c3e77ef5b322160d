import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useAccount } from '@/hooks/useAccount';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useUser } from '@/hooks/useUser';
import { StatusLine } from './StatusLine';

export function AccountCard(): ReactElement {
  const { t } = useTranslation();
  const { email } = useUser();
  const { signOut } = useAccount();
  const { waiting } = useSyncStatus();
  const [confirming, setConfirming] = useState(false);
  return (
    <Card className="gap-3">
      <StatusLine
        icon={UserRound}
        tone="blue"
        name={t('settings.account')}
        status={email ?? t('settings.platformAccount')}
      />
      <Button
        label={t('settings.signOut')}
        variant="light"
        size="compact"
        onPress={() => setConfirming(true)}
      />
      {confirming && (
        <ConfirmDialog
          title={t('settings.signOutTitle')}
          message={t(waiting > 0 ? 'settings.signOutWaiting' : 'settings.signOutMessage')}
          confirmLabel={t('settings.signOutConfirm')}
          onConfirm={signOut}
          onCancel={() => setConfirming(false)}
        />
      )}
    </Card>
  );
}
