import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ACCENT_FILLS } from '../constants/theme';
import type { MatchEvent } from '../domain/tournament/matchEvent';
import { Icon } from './Icon';

interface EventIconProps {
  type: MatchEvent['type'];
  size?: number;
}

export function EventIcon({ type, size = 20 }: EventIconProps): ReactElement {
  if (type === 'SUB') return <Icon name="swap-vertical" size={size} color="matches" />;
  if (type === 'YELLOW' || type === 'RED') {
    const backgroundColor = type === 'RED' ? ACCENT_FILLS.error : ACCENT_FILLS.pools;
    return (
      <View style={{ width: size * 0.6, height: size * 0.8, borderRadius: 2, backgroundColor }} />
    );
  }
  return <Icon name="football" size={size} color={type === 'OWN_GOAL' ? 'error' : 'standings'} />;
}
