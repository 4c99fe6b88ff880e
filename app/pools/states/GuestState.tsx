import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { useSignInPrompt } from '../../../hooks/useSignInPrompt';

export function GuestState(): ReactElement {
  const { t } = useTranslation();
  const promptSignIn = useSignInPrompt();
  return (
    <EmptyState
      illustration="trophy"
      title={t('pools.guest.title')}
      message={t('pools.guest.message')}
      action={{ label: t('common.signIn'), onPress: () => promptSignIn() }}
    />
  );
}

/** Replaces a screen that needs an account. */
export function GuestScreen({ title }: { title?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={title ?? t('common.tabs.Pools')} />}>
      <ScrollContent>
        <GuestState />
      </ScrollContent>
    </Screen>
  );
}
