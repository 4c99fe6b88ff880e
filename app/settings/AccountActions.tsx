import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { Icon } from '../../components/Icon';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { DomainError } from '../../domain/errors';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useToast } from '../../hooks/useToast';
import { deleteAccount, requiresAppleRevocation, signOutUser } from '../../store/account';
import { selectIsOnline } from '../../store/device';

function SignOutSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const dispatch = useAppDispatch();

  async function confirmSignOut(): Promise<void> {
    await dispatch(signOutUser());
    showSuccess(t('settings.signOut.done'));
  }

  return (
    <ConfirmationSheet
      title={t('settings.signOut.title')}
      message={t('settings.signOut.message')}
      confirmLabel={t('settings.signOut.confirm')}
      onConfirm={confirmSignOut}
      onClose={onClose}
    />
  );
}

function DeletionSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const services = useServices();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);

  async function confirmDeletion(): Promise<void> {
    if (!isOnline) throw new DomainError('NETWORK_UNAVAILABLE', 'isOnline is false');
    const outcome = await dispatch(deleteAccount());
    if (outcome === 'deleted') showSuccess(t('settings.deletion.done'));
  }

  return (
    <ConfirmationSheet
      title={t('settings.deletion.title')}
      message={t('settings.deletion.message')}
      confirmLabel={t('settings.deletion.confirm')}
      onConfirm={confirmDeletion}
      onClose={onClose}
    >
      {requiresAppleRevocation(services) && (
        <AppText color="textSecondary">{t('settings.deletion.appleNotice')}</AppText>
      )}
      <Banner icon="card-outline" message={t('settings.deletion.subscriptionWarning')} />
    </ConfirmationSheet>
  );
}

export function AccountActions(): ReactElement {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deletion' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <ListCard>
        <ListRow
          title={t('settings.signOut.action')}
          leading={<Icon name="log-out-outline" color="textSecondary" />}
          hasChevron={false}
          onPress={() => setOpenSheet('signOut')}
        />
        <ListRow
          title={t('settings.deletion.action')}
          titleColor="error"
          leading={<Icon name="trash-outline" color="error" />}
          hasChevron={false}
          onPress={() => setOpenSheet('deletion')}
        />
      </ListCard>
      {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      {openSheet === 'deletion' && <DeletionSheet onClose={closeSheet} />}
    </>
  );
}
