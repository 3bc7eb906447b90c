import type { ReactElement } from 'react';

import { Text } from './text';
import { useAnnouncement } from './use-announcement';

interface ErrorTextProps {
  /** Without a message, nothing is rendered. */
  message: string | null | undefined;
  variant?: 'caption' | 'body';
}

export function ErrorText({ message, variant = 'caption' }: ErrorTextProps): ReactElement | null {
  useAnnouncement(message);
  return message ? (
    <Text role="alert" variant={variant} color="danger">
      {message}
    </Text>
  ) : null;
}
