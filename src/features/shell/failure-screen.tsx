import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';

interface FailureScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function FailureScreen({ title, message, onRetry }: FailureScreenProps): ReactElement {
  return (
    <EmptyState icon={TriangleAlert} title={title} message={message}>
      <Button variant="primary" label="Try again" onPress={() => onRetry()} />
    </EmptyState>
  );
}
