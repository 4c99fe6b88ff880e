import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { FlatList, StyleSheet, View, type ViewToken } from 'react-native';

import { ACCENT_FILLS, RADIUS, SPACING } from '../../../constants/theme';
import type { LeaderboardEntry } from '../../../domain/pools/provisionalRanking';
import { useAppSelector } from '../../../hooks/useStore';
import { useTheme } from '../../../hooks/useTheme';
import { selectUserId } from '../../../store/session';
import { LeaderboardHeadings } from './LeaderboardColumns';
import { LeaderboardRow } from './LeaderboardRow';
import { SlidingRow } from './SlidingRow';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 60 };

interface LeaderboardListProps {
  entries: LeaderboardEntry[];
  /** The user's entry when it is not among `entries`. */
  unlistedOwnEntry?: LeaderboardEntry | null;
  /** Cards that scroll with the list, above and below it. */
  header?: ReactNode;
  footer?: ReactNode;
}

/** A ranking whose own row is pinned below the list while it is off screen. */
export function LeaderboardList({
  entries,
  unlistedOwnEntry,
  header,
  footer,
}: LeaderboardListProps): ReactElement {
  const { colors } = useTheme();
  const userId = useAppSelector(selectUserId);
  const [isOwnRowVisible, setIsOwnRowVisible] = useState(true);
  const listedOwnEntry = entries.find((entry) => entry.userId === userId);
  const pinnedEntry =
    listedOwnEntry && isOwnRowVisible ? null : (listedOwnEntry ?? unlistedOwnEntry);

  const updateOwnRowVisibility = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken[] }) =>
      setIsOwnRowVisible(viewableItems.some(({ key }) => key === userId)),
    [userId],
  );

  // Rows are transparent so that they can slide past each other. The card's colour is therefore
  // the content's background, and the header and footer paint the page around its rounded ends.
  const pageStyle = { backgroundColor: colors.background };
  const cardStyle = { backgroundColor: colors.surface };

  return (
    <>
      <FlatList
        data={entries}
        keyExtractor={(entry) => entry.userId}
        renderItem={({ item, index }) => (
          <SlidingRow index={index}>
            <LeaderboardRow entry={item} isOwn={item.userId === userId} />
          </SlidingRow>
        )}
        initialNumToRender={15}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={updateOwnRowVisibility}
        contentContainerStyle={[styles.content, cardStyle]}
        ListHeaderComponent={
          <View style={[styles.section, pageStyle]}>
            {header}
            <View style={[styles.cardTop, cardStyle]}>
              <LeaderboardHeadings />
            </View>
          </View>
        }
        ListFooterComponent={
          <View style={[styles.section, styles.footer, pageStyle]}>
            <View style={styles.cardBottomClip}>
              <View style={[styles.cardBottom, cardStyle]} />
            </View>
            {footer}
          </View>
        }
      />
      {pinnedEntry && (
        // A screen reader reaches a listed entry in the list, so it skips this copy.
        <View
          aria-hidden={pinnedEntry === listedOwnEntry}
          style={[styles.pinnedRow, { backgroundColor: colors.surfaceVariant }]}
        >
          <LeaderboardRow entry={pinnedEntry} isOwn />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { marginHorizontal: SPACING.lg },
  section: { gap: SPACING.md },
  footer: { paddingBottom: SPACING.lg },
  cardTop: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  cardBottomClip: { height: SPACING.lg, justifyContent: 'flex-end', overflow: 'hidden' },
  cardBottom: { height: 2 * RADIUS.card, borderRadius: RADIUS.card },
  pinnedRow: {
    marginHorizontal: SPACING.lg - 1,
    marginVertical: SPACING.xs,
    borderWidth: 1,
    borderColor: ACCENT_FILLS.pools,
    borderRadius: RADIUS.banner,
  },
});
