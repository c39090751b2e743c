import {useIsFocused} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useDeleteAccount} from '@/api/account';
import {useOwnedAddresses} from '@/api/ownedAddresses';
import {ConfirmDialog} from '@/components/ConfirmDialog';
import {useErrorMessage} from '@/hooks/useErrorMessage';
import {useExclusiveAction} from '@/hooks/useExclusiveAction';
import {useSignInOnExpiry} from '@/hooks/useSignInOnExpiry';
import {useToast} from '@/hooks/useToast';

interface DeletionDialogProps {
  isOpen: boolean;
  onClose: () => void;
}

export function DeletionDialog({
  isOpen,
  onClose,
}: DeletionDialogProps): ReactElement {
  const {t} = useTranslation();
  const isFocused = useIsFocused();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const signInOnExpiry = useSignInOnExpiry();
  const deletion = useDeleteAccount();
  const [errorMessage, setErrorMessage] = useState<string>();
  const count = useOwnedAddresses().data?.filter(
    ({status}) => status === 'active',
  ).length;

  function closeDialog(): void {
    setErrorMessage(undefined);
    onClose();
  }

  async function deleteAccount(): Promise<void> {
    setErrorMessage(undefined);
    const outcome = await deletion.mutateAsync();
    showToast(t(`deletion.outcomes.${outcome}`));
    closeDialog();
  }

  const confirmDeletion = useExclusiveAction(() =>
    signInOnExpiry(deleteAccount()).catch(error =>
      setErrorMessage(getErrorMessage(error)),
    ),
  );

  return (
    <ConfirmDialog
      isVisible={isOpen && isFocused}
      title={t('deletion.title')}
      paragraphs={[
        t('deletion.body'),
        count === undefined
          ? t('deletion.codesUnknown')
          : t('deletion.codes', {count}),
      ]}
      confirmLabel={t('deletion.confirm')}
      isLoading={deletion.isPending}
      errorMessage={errorMessage}
      onCancel={closeDialog}
      onConfirm={confirmDeletion}
    />
  );
}
