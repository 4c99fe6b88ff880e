import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { Logo, Wordmark } from '../../../components/Logo';
import { Sheet } from '../../../components/Sheet';
import { RADIUS, SPACING } from '../../../constants/theme';
import type { LeaderboardEntry } from '../../../domain/pools/provisionalRanking';
import type { Match } from '../../../domain/tournament/match';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useNow } from '../../../hooks/useClock';
import { useFormatters } from '../../../hooks/useFormatters';
import { useAppSelector } from '../../../hooks/useStore';
import { useTheme } from '../../../hooks/useTheme';
import { shareViewImage } from '../../../lib/device/sharing';
import { selectUserId } from '../../../store/session';
import { MatchScoreline } from '../results/MatchScoreline';
import { LeaderboardHeadings } from './LeaderboardColumns';
import { LeaderboardRowContent } from './LeaderboardRow';

const MAX_SHARED_RANK = 8;

interface LeaderboardImageSheetProps {
  poolName: string;
  entries: LeaderboardEntry[];
  /** The matches that `entries` counts provisionally. */
  liveMatches: Match[];
  onClose(): void;
}

/** Previews the top of the leaderboard and the user's own row, and shares them as an image. */
export function LeaderboardImageSheet({
  poolName,
  entries,
  liveMatches,
  onClose,
}: LeaderboardImageSheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatFullDate } = useFormatters();
  const { runAction, isBusy, errorCode } = useAsyncAction();
  const userId = useAppSelector(selectUserId);
  const now = useNow();
  const imageRef = useRef<View>(null);
  const isProvisional = liveMatches.length > 0;
  const sharedEntries = entries.filter(
    (entry) => entry.rank <= MAX_SHARED_RANK || entry.userId === userId,
  );

  return (
    <Sheet title={t('pools.image.title')} onClose={onClose}>
      <Button
        label={t('pools.image.share')}
        icon="share-outline"
        isBusy={isBusy}
        onPress={() => runAction(() => shareViewImage(imageRef))}
      />
      <ErrorBanner errorCode={errorCode} />
      <View style={styles.preview}>
        <View
          ref={imageRef}
          collapsable={false}
          style={[styles.image, { backgroundColor: colors.background }]}
        >
          <View style={styles.header}>
            <View style={styles.title}>
              <AppText variant="cardTitle">{poolName}</AppText>
              <AppText variant="caption" color={isProvisional ? 'live' : 'textMuted'}>
                {isProvisional ? t('pools.leaderboard.provisional') : formatFullDate(now)}
              </AppText>
            </View>
            <Logo size={28} />
            <Wordmark variant="rowTitle" />
          </View>
          {liveMatches.map((match) => (
            <View key={match.id} style={styles.liveMatch}>
              <MatchScoreline match={match} />
            </View>
          ))}
          <Card style={styles.table}>
            <LeaderboardHeadings />
            {sharedEntries.map((entry) => (
              <LeaderboardRowContent key={entry.userId} entry={entry} isOwn={false} />
            ))}
          </Card>
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { borderRadius: RADIUS.card, overflow: 'hidden' },
  image: { padding: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, padding: SPACING.sm },
  title: { flex: 1 },
  liveMatch: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm },
  table: { gap: 0, padding: 0, paddingBottom: SPACING.sm },
});
