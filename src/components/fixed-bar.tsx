import { createContext, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { MAX_FONT_SCALE } from './theme';

export const MaxFontScaleContext = createContext<number>(MAX_FONT_SCALE.content);

/** Controls that do not scroll away. Their text scales less, which leaves space for the picture or the content. */
export function FixedBar(props: ViewProps): ReactElement {
  return (
    <MaxFontScaleContext value={MAX_FONT_SCALE.bar}>
      <View {...props} />
    </MaxFontScaleContext>
  );
}
