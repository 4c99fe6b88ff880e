import { useTranslation } from 'react-i18next';

import {
  listFollowUpPrompts,
  listGeneralPrompts,
  listMatchPrompts,
  type PromptKey,
  type SuggestedPrompt,
} from '../../domain/assistant/suggestedPrompts';
import type { Match } from '../../domain/tournament/match';
import { useAppSelector } from '../../hooks/useStore';
import { selectChatMessages } from '../../store/assistant';
import { selectFollowedTeamIds } from '../../store/follows';
import { selectPrivatePoolIds } from '../../store/pools';
import { selectLanguage } from '../../store/settings';
import { selectMatches, selectTeamsById } from '../../store/tournament';

const MAX_SUGGESTION_COUNT = 5;
const RECENT_MESSAGE_COUNT = 10;

export interface Suggestion {
  key: PromptKey;
  text: string;
  matchId: string | null;
}

/** Questions on `attachedMatch`, or else on the last answer and the state of the tournament. */
export function useSuggestions(attachedMatch: Match | undefined): Suggestion[] {
  const { t } = useTranslation();
  const language = useAppSelector(selectLanguage);
  const teamsById = useAppSelector(selectTeamsById);
  const matches = useAppSelector(selectMatches);
  const messages = useAppSelector(selectChatMessages);
  const followedTeamIds = useAppSelector(selectFollowedTeamIds);
  const hasPrivatePool = useAppSelector(selectPrivatePoolIds).length > 0;

  function getTeamName(teamId: string | null | undefined): string | undefined {
    return teamId ? teamsById[teamId]?.names[language] : undefined;
  }

  function translatePrompt({ key, match, teamId }: SuggestedPrompt): Suggestion {
    const names = {
      home: getTeamName(match?.homeTeamId),
      away: getTeamName(match?.awayTeamId),
      team: getTeamName(teamId),
    };
    return { key, text: t(`assistant.prompts.${key}`, names), matchId: match?.id ?? null };
  }

  if (attachedMatch) return listMatchPrompts(attachedMatch).map(translatePrompt);

  const recentTexts = messages.slice(-RECENT_MESSAGE_COUNT).map(({ text }) => text);
  return [
    ...listFollowUpPrompts(matches, messages.at(-1)?.grounding?.cards[0]),
    ...listGeneralPrompts({ matches, followedTeamIds, hasPrivatePool }),
  ]
    .map(translatePrompt)
    .filter(({ text }) => !recentTexts.includes(text))
    .slice(0, MAX_SUGGESTION_COUNT);
}
