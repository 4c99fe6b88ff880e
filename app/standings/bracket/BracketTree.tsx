import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { IconButton } from '../../../components/IconButton';
import { RADIUS, SPACING } from '../../../constants/theme';
import type { BracketLayout } from '../../../domain/bracket/bracketLayout';
import type { Size } from '../../../domain/bracket/viewport';
import { hasTeam } from '../../../domain/tournament/match';
import { useAppSelector } from '../../../hooks/useStore';
import { useTheme } from '../../../hooks/useTheme';
import { selectFollowedTeamIds } from '../../../store/follows';
import { BracketMatchNode } from './BracketMatchNode';
import { ConnectorLines } from './ConnectorLines';
import { useBracketViewport } from './useBracketViewport';

const ZOOM_STEP_FACTOR = 1.4;

interface BracketTreeProps {
  layout: BracketLayout;
  viewportSize: Size;
  /** Each increment returns the viewport to the selected round. */
  focusRequestCount: number;
}

export function BracketTree({
  layout,
  viewportSize,
  focusRequestCount,
}: BracketTreeProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const followedTeamIds = useAppSelector(selectFollowedTeamIds);
  const { gesture, contentStyle, zoomByFactor, showWholeContent } = useBracketViewport(
    { content: layout.size, viewport: viewportSize },
    layout.focusArea,
    focusRequestCount,
  );

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.viewport}>
          <Animated.View
            role="group"
            aria-label={t('standings.bracket.title')}
            style={[styles.content, layout.size, contentStyle]}
          >
            {layout.connectors.map((connector) => (
              <ConnectorLines
                key={connector.target.match.id}
                {...connector}
                followedTeamIds={followedTeamIds}
              />
            ))}
            {layout.nodes.map((node) => (
              <BracketMatchNode
                key={node.match.id}
                {...node}
                hasFollowedTeam={followedTeamIds.some((teamId) => hasTeam(node.match, teamId))}
              />
            ))}
          </Animated.View>
        </View>
      </GestureDetector>
      <View
        style={[styles.controls, { backgroundColor: colors.surface, borderColor: colors.outline }]}
      >
        <IconButton
          icon="remove"
          label={t('standings.bracket.zoomOut')}
          onPress={() => zoomByFactor(1 / ZOOM_STEP_FACTOR)}
        />
        <IconButton
          icon="add"
          label={t('standings.bracket.zoomIn')}
          onPress={() => zoomByFactor(ZOOM_STEP_FACTOR)}
        />
        <IconButton icon="scan" label={t('standings.bracket.showAll')} onPress={showWholeContent} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { position: 'absolute', transformOrigin: 'left top' },
  controls: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.sm,
    flexDirection: 'row',
    gap: SPACING.xs,
    padding: SPACING.xxs,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
});
