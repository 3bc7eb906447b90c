import { Redirect, useIsFocused } from 'expo-router';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactElement, use } from 'react';

import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { Progress } from '../../components/progress';
import { navigateBack, Screen } from '../../components/screen';
import type { Design } from '../../core/design/types';
import { useEditorState } from './editor-context';
import { SessionContext } from './session/session-context';

/** Renders a screen that needs the open design, once its session is ready. */
export function SessionGate({
  children,
}: {
  children: (design: Design) => ReactElement;
}): ReactElement | null {
  const design = useEditorState((state) => state.design);
  const session = use(SessionContext);
  const isFocused = useIsFocused();
  if (!design) return isFocused ? <Redirect href="/" /> : null;
  if (session !== null && session !== 'failed') return children(design);
  return (
    <Screen title={design.name}>
      {session === 'failed' ? (
        <EmptyState
          icon={ImageOff}
          title="Can’t open this design"
          message="Its photo is missing or damaged. Your other designs are not affected, and a backup can restore this one."
        >
          <Button label="Back to designs" onPress={navigateBack} />
        </EmptyState>
      ) : (
        <Progress label="Opening" />
      )}
    </Screen>
  );
}
