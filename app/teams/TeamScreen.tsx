import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NotFoundScreen } from '../../components/NotFoundScreen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useStore';
import { useTeamName } from '../../hooks/useTeamName';
import { selectTeam } from '../../store/tournament';
import { FollowButton } from '../favourites/FollowButton';
import type { StackScreenProps } from '../navigation/routes';
import { ProfileLayout } from './ProfileLayout';
import { TeamMatchesTab } from './TeamMatchesTab';
import { TeamSquadTab } from './TeamSquadTab';
import { TeamStatsTab } from './TeamStatsTab';
import { TeamSummaryCard } from './TeamSummaryCard';

const TABS = ['matches', 'squad', 'stats'] as const;
type TeamTab = (typeof TABS)[number];

export function TeamScreen({ route }: StackScreenProps<'Team'>): ReactElement {
  const { t } = useTranslation();
  const team = useAppSelector((state) => selectTeam(state, route.params.teamId));
  const teamName = useTeamName(route.params.teamId);
  const [tab, setTab] = useState<TeamTab>('matches');
  if (!team) return <NotFoundScreen />;

  const followButton = (
    <FollowButton
      target={{ targetType: 'TEAM', targetId: team.id, teamId: team.id }}
      style={styles.followButton}
    />
  );

  return (
    <ProfileLayout name={teamName} headerAction={followButton}>
      <TeamSummaryCard team={team} />
      <SegmentedControl<TeamTab>
        options={TABS.map((value) => ({ value, label: t(`teams.tabs.${value}`) }))}
        selectedValue={tab}
        onSelect={setTab}
      />
      {tab === 'matches' && <TeamMatchesTab team={team} />}
      {tab === 'squad' && <TeamSquadTab teamId={team.id} />}
      {tab === 'stats' && <TeamStatsTab averageStats={team.averageStats} />}
    </ProfileLayout>
  );
}

const styles = StyleSheet.create({ followButton: { minHeight: MIN_TOUCH_SIZE } });
