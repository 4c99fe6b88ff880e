import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import type { Match } from '../../domain/tournament/match';
import { useTeamName } from '../../hooks/useTeamName';
import type { Suggestion } from './useSuggestions';

interface SuggestionChipsProps {
  suggestions: Suggestion[];
  onSelect(suggestion: Suggestion): void;
}

export function SuggestionChips({
  suggestions,
  onSelect,
}: SuggestionChipsProps): ReactElement | null {
  if (suggestions.length === 0) return null;
  return (
    <ChipRow>
      {suggestions.map((suggestion) => (
        <Chip key={suggestion.text} label={suggestion.text} onPress={() => onSelect(suggestion)} />
      ))}
    </ChipRow>
  );
}

interface AttachedMatchChipProps {
  match: Match;
  onRemove(): void;
}

export function AttachedMatchChip({ match, onRemove }: AttachedMatchChipProps): ReactElement {
  const { t } = useTranslation();
  const home = useTeamName(match.homeTeamId);
  const away = useTeamName(match.awayTeamId);
  const values = { match: t('common.versus', { home, away }) };
  return (
    <ChipRow>
      <Chip
        label={t('assistant.attachedMatch.label', values)}
        accessibilityLabel={t('assistant.attachedMatch.remove', values)}
        icon="football"
        trailingIcon="close"
        accent="assistant"
        isSelected
        onPress={onRemove}
      />
    </ChipRow>
  );
}
