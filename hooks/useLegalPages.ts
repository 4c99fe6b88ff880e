import { useCallback } from 'react';
import { Linking } from 'react-native';

import type { LegalPage } from '../domain/accounts/legalPages';
import { selectLanguage } from '../store/settings';
import { useServices } from './useServices';
import { useAppSelector } from './useStore';
import { useToast } from './useToast';

/** Returns a function that opens a legal page in the browser, in the app's language. */
export function useLegalPages(): (page: LegalPage) => void {
  const { publicBaseUrl } = useServices();
  const { showError } = useToast();
  const language = useAppSelector(selectLanguage);
  return useCallback(
    async (page) => {
      try {
        await Linking.openURL(`${publicBaseUrl}/${page}?lang=${language}`);
      } catch (error) {
        showError(error);
      }
    },
    [publicBaseUrl, language, showError],
  );
}
