import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '../lib/api/errors';
import { setToast } from '../store/toast';
import { useAppDispatch } from './useStore';

interface ToastActions {
  showSuccess(message: string): void;
  /** Shows the translated sentence for a thrown value. */
  showError(error: unknown): void;
}

export function useToast(): ToastActions {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return useMemo(
    () => ({
      showSuccess: (message) => dispatch(setToast({ kind: 'success', message })),
      showError: (error) =>
        dispatch(setToast({ kind: 'error', message: t(`errors.${getErrorCode(error)}`) })),
    }),
    [dispatch, t],
  );
}
