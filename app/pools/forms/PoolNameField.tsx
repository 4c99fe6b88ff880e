import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../../components/TextField';
import { MAX_POOL_NAME_LENGTH, MIN_POOL_NAME_LENGTH } from '../../../domain/pools/pool';
import type { CreatePoolRequest } from '../../../domain/pools/requests';

const LENGTH_LIMITS = { min: MIN_POOL_NAME_LENGTH, max: MAX_POOL_NAME_LENGTH };

interface PoolNameFieldProps {
  control: Control<CreatePoolRequest>;
  autoFocus?: boolean;
  onSubmit(): void;
}

export function PoolNameField({ control, autoFocus, onSubmit }: PoolNameFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'name' });
  return (
    <TextField
      ref={field.ref}
      label={t('pools.name.label')}
      placeholder={t('pools.name.placeholder')}
      hint={t('pools.name.hint', LENGTH_LIMITS)}
      errorMessage={fieldState.error && t('pools.name.error', LENGTH_LIMITS)}
      value={field.value}
      maxLength={MAX_POOL_NAME_LENGTH}
      autoFocus={autoFocus}
      autoCapitalize="words"
      autoComplete="off"
      returnKeyType="done"
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      onSubmitEditing={() => onSubmit()}
    />
  );
}
