import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkCard } from '../../components/LinkCard';
import { useAppSelector } from '../../hooks/useStore';
import { selectUserId } from '../../store/session';
import { usePredictionProgress } from './predictions/usePredictionProgress';

function SignedInPromptCard({ userId }: { userId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { unpredictedMatches = [], nextLockText } = usePredictionProgress(userId);
  if (unpredictedMatches.length === 0 || nextLockText === null) return null;
  return (
    <LinkCard
      icon="create"
      accent="predictions"
      title={t('predictions.prompt.remaining', { count: unpredictedMatches.length })}
      subtitle={nextLockText}
      onPress={() => navigation.navigate('Predict')}
    />
  );
}

/** Home's compact "2 matches to predict" card. Null for a guest or when nothing is due. */
export function PredictionPromptCard(): ReactElement | null {
  const userId = useAppSelector(selectUserId);
  return userId === null ? null : <SignedInPromptCard userId={userId} />;
}
