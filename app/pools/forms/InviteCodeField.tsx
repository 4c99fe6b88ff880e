import { getStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { TextField } from '../../../components/TextField';
import { parseInviteCode } from '../../../domain/pools/inviteCode';
import { type JoinPoolRequest, MAX_INVITE_TEXT_LENGTH } from '../../../domain/pools/requests';
import { useAppDispatch } from '../../../hooks/useStore';
import { useToast } from '../../../hooks/useToast';
import { setToast } from '../../../store/toast';

interface InviteCodeFieldProps {
  control: Control<JoinPoolRequest>;
  autoFocus: boolean;
  /** Why the last attempt to join failed. */
  errorMessage: string | undefined;
  onChange(): void;
  onSubmit(): void;
}

/** Takes a typed code or a pasted invite, and reduces either to the code. */
export function InviteCodeField({
  control,
  autoFocus,
  errorMessage,
  onChange,
  onSubmit,
}: InviteCodeFieldProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showError } = useToast();
  const { field, fieldState } = useController({ control, name: 'code' });
  const needsCode = parseInviteCode(field.value) === null || errorMessage !== undefined;

  function changeText(text: string): void {
    field.onChange(parseInviteCode(text) ?? text);
    onChange();
  }

  function pasteText(text: string): void {
    if (parseInviteCode(text)) changeText(text);
    else dispatch(setToast({ kind: 'error', message: t('pools.join.nothingToPaste') }));
  }

  return (
    <>
      <TextField
        ref={field.ref}
        label={t('pools.invite.code')}
        placeholder="––––––"
        hint={needsCode ? t('pools.join.hint') : undefined}
        errorMessage={fieldState.error ? t('pools.join.required') : errorMessage}
        value={field.value}
        maxLength={MAX_INVITE_TEXT_LENGTH}
        autoFocus={autoFocus}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        keyboardType="ascii-capable"
        returnKeyType="go"
        onChangeText={changeText}
        onBlur={field.onBlur}
        onSubmitEditing={() => onSubmit()}
        style={styles.input}
      />
      {needsCode && (
        <Button
          label={t('pools.join.paste')}
          variant="secondary"
          icon="clipboard-outline"
          onPress={() => getStringAsync().then(pasteText, showError)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 64, fontSize: 28, fontWeight: '900', letterSpacing: 6, textAlign: 'center' },
});
