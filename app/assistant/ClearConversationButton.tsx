import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { IconButton } from '../../components/IconButton';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectIsAnswering } from '../../store/assistant';
import { clearConversation } from '../../store/assistantRequests';

export function ClearConversationButton(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isAnswering = useAppSelector(selectIsAnswering);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="trash-outline"
        color="textSecondary"
        label={t('assistant.clear.action')}
        isDisabled={isAnswering}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ConfirmationSheet
          title={t('assistant.clear.title')}
          message={t('assistant.clear.message')}
          confirmLabel={t('assistant.clear.confirm')}
          onConfirm={() => dispatch(clearConversation())}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
