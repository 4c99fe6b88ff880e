import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import { MatchListCard } from '../../../components/MatchListCard';
import { ScrollContent } from '../../../components/ScrollContent';
import { SectionHeader } from '../../../components/SectionHeader';
import { computeBracketLayout } from '../../../domain/bracket/bracketLayout';
import {
  type BracketRound,
  buildBracketRounds,
  isRoundComplete,
} from '../../../domain/bracket/bracketRounds';
import type { Size } from '../../../domain/bracket/viewport';
import type { Match, Stage } from '../../../domain/tournament/match';
import { useAppSelector } from '../../../hooks/useStore';
import { selectMatches } from '../../../store/tournament';
import { OptionChips } from '../OptionChips';
import { BracketTree } from './BracketTree';

/** The round in progress, but no later than the quarter-finals, which show all later rounds. */
function findInitialStage(rounds: BracketRound[]): Stage | undefined {
  return rounds.find((round) => round.stage === 'QF' || !isRoundComplete(round))?.stage;
}

function RoundList({ matches, stage }: { matches: Match[]; stage: Stage }): ReactElement {
  const { t } = useTranslation();
  const listedStages: Stage[] = stage === 'FINAL' ? ['FINAL', 'THIRD'] : [stage];
  return (
    <ScrollContent>
      {listedStages.map((listedStage) => (
        <Fragment key={listedStage}>
          <SectionHeader title={t(`common.stages.${listedStage}`)} />
          <MatchListCard
            hasDates
            matches={matches.filter((match) => match.stage === listedStage)}
          />
        </Fragment>
      ))}
    </ScrollContent>
  );
}

interface BracketViewProps {
  /** Lists one round. A screen reader cannot reach the nodes outside the tree's viewport. */
  isList: boolean;
}

export function BracketView({ isList }: BracketViewProps): ReactElement {
  const { t } = useTranslation();
  const matches = useAppSelector(selectMatches);
  const rounds = buildBracketRounds(matches);
  const [viewportSize, setViewportSize] = useState<Size>();
  const [selectedStage, setSelectedStage] = useState<Stage>();
  const [focusRequestCount, setFocusRequestCount] = useState(0);
  const stage = selectedStage ?? findInitialStage(rounds);

  if (!stage) {
    return (
      <EmptyState
        illustration="trophy"
        title={t('standings.bracket.emptyTitle')}
        message={t('standings.bracket.emptyMessage')}
      />
    );
  }

  function measureViewport({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen reports an empty layout, which would reset the zoom and the position.
    if (layout.width > 0) setViewportSize({ width: layout.width, height: layout.height });
  }

  function selectStage(newStage: Stage): void {
    setSelectedStage(newStage);
    setFocusRequestCount((count) => count + 1);
  }

  return (
    <>
      <OptionChips
        options={rounds.map((round) => ({
          value: round.stage,
          label: t(`common.shortStages.${round.stage}`),
        }))}
        selectedValue={stage}
        onSelect={selectStage}
      />
      <View testID="bracketViewport" onLayout={measureViewport} style={styles.viewport}>
        {isList && <RoundList key={stage} matches={matches} stage={stage} />}
        {!isList && viewportSize && (
          <BracketTree
            layout={computeBracketLayout(matches, stage)}
            viewportSize={viewportSize}
            focusRequestCount={focusRequestCount}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1 } });
