import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { Banner } from '../../../components/Banner';
import { IconButton } from '../../../components/IconButton';
import { SPACING } from '../../../constants/theme';
import { isMatchOpen } from '../../../domain/pools/prediction';
import type { Match } from '../../../domain/tournament/match';
import { useClockValue } from '../../../hooks/useClock';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { removeDraft, selectDraft, setDraftStatus } from '../../../store/predictionDrafts';
import type { RootState } from '../../../store/rootReducer';
import { selectMatches } from '../../../store/tournament';
import { useSaveFailureFormatter } from './useSaveFailureFormatter';

function selectMatchesWithFailedDraft(state: RootState): Match[] {
  return selectMatches(state).filter(({ id }) => selectDraft(state, id)?.status === 'FAILED');
}

function SaveFailureNotice({ match }: { match: Match }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const formatSaveFailure = useSaveFailureFormatter();
  const message = useClockValue((now) => formatSaveFailure(match, now));
  const isOpen = useClockValue((now) => isMatchOpen(match, now));

  return (
    <View style={styles.notice}>
      <View style={styles.banner}>
        <Banner icon="alert-circle" accent="error" message={message} />
      </View>
      {isOpen ? (
        <IconButton
          icon="refresh"
          label={t('common.retry')}
          onPress={() => dispatch(setDraftStatus({ matchId: match.id, status: 'PENDING' }))}
        />
      ) : (
        <IconButton
          icon="close"
          label={t('predictions.failure.dismiss')}
          onPress={() => dispatch(removeDraft(match.id))}
        />
      )}
    </View>
  );
}

/** One notice per edit that the server refused, until it is saved or dismissed. */
export function SaveFailureNotices(): ReactElement[] {
  const matches = useAppSelector(selectMatchesWithFailedDraft, shallowEqual);
  return matches.map((match) => <SaveFailureNotice key={match.id} match={match} />);
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  banner: { flex: 1 },
});
