import Eraser from 'lucide-react-native/icons/eraser';
import Lasso from 'lucide-react-native/icons/lasso';
import MousePointer from 'lucide-react-native/icons/mouse-pointer-2';
import PaintBucket from 'lucide-react-native/icons/paint-bucket';
import Pentagon from 'lucide-react-native/icons/pentagon';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { memo, type ReactElement } from 'react';

import { type IconTab, IconTabs } from '../../../components/icon-tabs';
import { useSession, useToolState } from '../session/session-context';
import type { ToolId } from '../session/tool-controller';

const TOOLS: readonly IconTab<ToolId>[] = [
  { value: 'smart', label: 'Smart select', icon: WandSparkles },
  { value: 'polygon', label: 'Polygon', icon: Pentagon },
  { value: 'lasso', label: 'Lasso', icon: Lasso },
  { value: 'quick', label: 'Quick select', icon: PaintBucket },
  { value: 'eraser', label: 'Eraser', icon: Eraser },
  { value: 'move', label: 'Move/select', icon: MousePointer },
];

export const ToolBar = memo(function ToolBar(): ReactElement {
  const { tools } = useSession();
  const toolId = useToolState((state) => state.toolId);
  return <IconTabs label="Tools" tabs={TOOLS} value={toolId} onChange={(value) => tools.setTool(value)} />;
});
