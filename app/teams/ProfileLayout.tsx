import { type ReactElement, type ReactNode, useState } from 'react';

import { AppText } from '../../components/AppText';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';

/** The scroll offset at which the name in the summary card is no longer visible. */
const NAME_HIDDEN_OFFSET = 50;
const SCROLL_THROTTLE_MS = 50;

interface ProfileLayoutProps {
  name: string;
  headerAction?: ReactNode;
  children: ReactNode;
}

/** The frame of Team and Player. The header shows `name` once the summary card scrolls away. */
export function ProfileLayout({ name, headerAction, children }: ProfileLayoutProps): ReactElement {
  const [isNameHidden, setIsNameHidden] = useState(false);
  return (
    <Screen
      header={
        <>
          <Header action={headerAction}>
            {isNameHidden && (
              <AppText variant="cardTitle" numberOfLines={1}>
                {name}
              </AppText>
            )}
          </Header>
          <ConnectionBanner />
        </>
      }
    >
      <ScrollContent
        scrollEventThrottle={SCROLL_THROTTLE_MS}
        onScroll={({ nativeEvent }) => {
          setIsNameHidden(nativeEvent.contentOffset.y > NAME_HIDDEN_OFFSET);
        }}
      >
        {children}
      </ScrollContent>
    </Screen>
  );
}
