import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/ui/Dialog';
import { DialogActions } from '@/components/ui/DialogActions';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/useAccount';
import { errorCodeOf } from '@/services/api-error';

/** A Japanese keyboard may give full-width letters, and a word suggestion a trailing space. */
function isConfirmation(typed: string): boolean {
  return typed.normalize('NFKC').trim() === 'DELETE';
}

export function DeleteAccountDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const { mutate, error, isPending } = useMutation({ mutationFn: useAccount().deleteAccount });
  const failure = errorCodeOf(error) === 'unreachable' ? 'offline' : 'failed';
  return (
    <Dialog title={t('settings.deletion.title')} onClose={onClose}>
      <Text>{t('settings.deletion.message')}</Text>
      <Notice tone="amber" message={t('settings.deletion.store')} />
      <Field
        label={t('settings.deletion.prompt')}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {error && <Notice tone="wrong" message={t(`settings.deletion.${failure}`)} />}
      <DialogActions
        confirm={{
          label: t('settings.deletion.confirm'),
          variant: 'danger',
          disabled: !isConfirmation(typed),
          busy: isPending,
          onPress: mutate,
        }}
        onCancel={onClose}
      />
    </Dialog>
  );
}
