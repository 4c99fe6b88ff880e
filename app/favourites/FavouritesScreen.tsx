import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '../../components/ConnectionBanner';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SearchButton } from '../../components/SearchButton';
import { ListSkeleton } from '../../components/Skeleton';
import { useSignInPrompt } from '../../hooks/useSignInPrompt';
import { useAppSelector } from '../../hooks/useStore';
import { selectHasLoadedFollows } from '../../store/follows';
import { selectUserId } from '../../store/session';
import { FavouriteList } from './FavouriteList';
import { useFollowsSubscription } from './useFollowsSubscription';

function GuestState(): ReactElement {
  const { t } = useTranslation();
  const promptSignIn = useSignInPrompt();
  return (
    <ScrollContent>
      <EmptyState
        illustration="star"
        title={t('favourites.guestTitle')}
        message={t('favourites.guestMessage')}
        action={{ label: t('common.signIn'), onPress: () => promptSignIn() }}
      />
    </ScrollContent>
  );
}

/** Shown until the first load on this device. It subscribes itself to offer a retry. */
function LoadingState(): ReactElement {
  const { errorCode, retry } = useFollowsSubscription();
  return (
    <ScrollContent>
      {errorCode ? (
        <ErrorState errorCode={errorCode} onRetry={retry} />
      ) : (
        <ListSkeleton rowCount={4} />
      )}
    </ScrollContent>
  );
}

function FavouritesContent(): ReactElement {
  const isGuest = useAppSelector(selectUserId) === null;
  const hasLoadedFollows = useAppSelector(selectHasLoadedFollows);
  if (isGuest) return <GuestState />;
  return hasLoadedFollows ? <FavouriteList /> : <LoadingState />;
}

export function FavouritesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      header={
        <>
          <Header title={t('favourites.title')} action={<SearchButton />} />
          <ConnectionBanner />
        </>
      }
    >
      <FavouritesContent />
    </Screen>
  );
}
