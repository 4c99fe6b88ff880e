import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../components/TextField';
import { MAX_DISPLAY_NAME_LENGTH, MIN_DISPLAY_NAME_LENGTH } from '../../domain/accounts/user';
import type { DisplayNameForm } from './useDisplayNameForm';

const LENGTH_RANGE = { min: MIN_DISPLAY_NAME_LENGTH, max: MAX_DISPLAY_NAME_LENGTH };

export function DisplayNameField({ form }: { form: DisplayNameForm }): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState, canSubmit, submitForm } = form;
  return (
    <TextField
      ref={field.ref}
      label={t('settings.name.label')}
      hint={t('settings.name.hint')}
      errorMessage={fieldState.error && t('settings.name.invalid', LENGTH_RANGE)}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      onSubmitEditing={canSubmit ? () => submitForm() : undefined}
      autoCapitalize="words"
      autoComplete="nickname"
      autoCorrect={false}
      returnKeyType="done"
    />
  );
}
