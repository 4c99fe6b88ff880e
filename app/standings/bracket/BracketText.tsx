import type { ComponentProps, ReactElement } from 'react';

import { AppText } from '../../../components/AppText';

/** Nodes have a fixed size, so their text is enlarged by zooming and not by the font scale. */
export function BracketText(props: ComponentProps<typeof AppText>): ReactElement {
  return <AppText allowFontScaling={false} numberOfLines={1} {...props} />;
}
