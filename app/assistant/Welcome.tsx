import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import type { Accent } from '../../constants/theme';
import type { PromptKey } from '../../domain/assistant/suggestedPrompts';
import type { Match } from '../../domain/tournament/match';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsOnline } from '../../store/device';
import { ReportScoreCard } from '../reports/ReportScoreCard';
import type { Suggestion } from './useSuggestions';

const NARROW_SUGGESTION_COUNT = 3;

const PROMPT_TILES: Record<PromptKey, { icon: IconName; accent: Accent }> = {
  liveMatch: { icon: 'radio', accent: 'live' },
  matchForecast: { icon: 'analytics', accent: 'predictions' },
  matchReview: { icon: 'sparkles', accent: 'assistant' },
  matchForm: { icon: 'trending-up', accent: 'standings' },
  matchFormations: { icon: 'grid', accent: 'matches' },
  matchShots: { icon: 'football', accent: 'standings' },
  matchPressing: { icon: 'flash', accent: 'pools' },
  teamNextMatch: { icon: 'star', accent: 'primary' },
  teamScorer: { icon: 'star', accent: 'primary' },
  teamTitle: { icon: 'star', accent: 'primary' },
  titleForecast: { icon: 'ribbon', accent: 'assistant' },
  pool: { icon: 'trophy', accent: 'pools' },
  topScorer: { icon: 'football', accent: 'standings' },
  bestDefence: { icon: 'shield', accent: 'matches' },
  fastestPlayer: { icon: 'flash', accent: 'pools' },
  youngestPlayer: { icon: 'shirt', accent: 'predictions' },
  nextMatches: { icon: 'calendar', accent: 'matches' },
};

interface WelcomeProps {
  attachedMatch: Match | undefined;
  suggestions: Suggestion[];
  onSelect(suggestion: Suggestion): void;
}

/** The empty conversation. */
export function Welcome({ attachedMatch, suggestions, onSelect }: WelcomeProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const visibleSuggestions = useIsNarrowLayout()
    ? suggestions.slice(0, NARROW_SUGGESTION_COUNT)
    : suggestions;

  if (!isOnline) {
    return (
      <ScrollContent>
        <EmptyState
          illustration="offline"
          title={t('assistant.welcome.offlineTitle')}
          message={t('assistant.welcome.offlineMessage')}
        />
      </ScrollContent>
    );
  }
  return (
    <ScrollContent keyboardDismissMode="on-drag">
      {attachedMatch ? (
        <>
          <SectionHeader title={t('assistant.welcome.matchTitle')} />
          <ReportScoreCard match={attachedMatch} />
        </>
      ) : (
        <EmptyState
          illustration="sparkles"
          title={t('assistant.welcome.title')}
          message={t('assistant.welcome.message')}
        />
      )}
      {suggestions.length > 0 && (
        <ListCard>
          {visibleSuggestions.map((suggestion) => (
            <ListRow
              key={suggestion.text}
              title={suggestion.text}
              leading={<IconTile {...PROMPT_TILES[suggestion.key]} size={32} />}
              hasChevron={false}
              onPress={() => onSelect(suggestion)}
            />
          ))}
        </ListCard>
      )}
    </ScrollContent>
  );
}
