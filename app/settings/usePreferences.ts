import type { ThemePreference, User } from '../../domain/accounts/user';
import type { Language } from '../../domain/language';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useToast } from '../../hooks/useToast';
import { updateProfile } from '../../lib/api/profile';
import { selectUserId } from '../../store/session';
import { setLanguage, setThemePreference } from '../../store/settings';

interface PreferenceActions {
  changeLanguage(language: Language): void;
  changeTheme(theme: ThemePreference): void;
}

/** A preference applies to the device at once, and is then saved to a signed-in user's profile. */
export function usePreferences(): PreferenceActions {
  const { firebase } = useServices();
  const { showError } = useToast();
  const dispatch = useAppDispatch();
  const userId = useAppSelector(selectUserId);

  function saveToProfile(fields: Pick<User, 'language'> | Pick<User, 'theme'>): void {
    if (userId !== null) updateProfile(firebase, userId, fields).catch(showError);
  }

  return {
    changeLanguage(language) {
      dispatch(setLanguage(language));
      saveToProfile({ language });
    },
    changeTheme(theme) {
      dispatch(setThemePreference(theme));
      saveToProfile({ theme });
    },
  };
}
