import { type ReactElement, useEffect, useState } from 'react';

import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import type { Accent } from '../../constants/theme';
import { TEST_LOGINS, type TestLogin } from '../testLogins';
import type { FakeSocialSignIn } from './FakeSocialSignIn';

const ROLES: Record<TestLogin['role'], { label: string; icon: IconName; accent: Accent }> = {
  free: { label: 'Free plan', icon: 'person', accent: 'matches' },
  premium: { label: 'Premium', icon: 'diamond', accent: 'pools' },
  poolOwner: { label: 'Pool owner', icon: 'trophy', accent: 'standings' },
};

interface PendingSelection {
  resolve(login: TestLogin | null): void;
}

interface TestLoginPickerProps {
  socialSignIn: FakeSocialSignIn;
}

/** Stands in for the provider's account dialog. */
export function TestLoginPicker({ socialSignIn }: TestLoginPickerProps): ReactElement | null {
  const [selection, setSelection] = useState<PendingSelection | null>(null);

  useEffect(() => {
    socialSignIn.pickLogin = () => new Promise((resolve) => setSelection({ resolve }));
    return () => {
      socialSignIn.pickLogin = null;
    };
  }, [socialSignIn]);

  function selectLogin(login: TestLogin | null): void {
    selection?.resolve(login);
    setSelection(null);
  }

  if (!selection) return null;
  return (
    <Sheet title="Choose a test login" onClose={() => selectLogin(null)}>
      {TEST_LOGINS.map((login) => {
        const { label, icon, accent } = ROLES[login.role];
        return (
          <ListRow
            key={login.userId}
            title={login.displayName}
            subtitle={label}
            leading={<IconTile icon={icon} accent={accent} size={40} />}
            onPress={() => selectLogin(login)}
          />
        );
      })}
    </Sheet>
  );
}
