import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ListRow } from '../../components/list-row';
import { ColorPatch } from '../../components/swatch';
import { describeColor, formatColorDetails } from '../../core/color/describe-color';
import type { PaintColor } from '../../core/color/types';

type PaintRowProps = Omit<ComponentProps<typeof ListRow>, 'label' | 'leading'> & { color: PaintColor };

export function PaintRow({ color, ...props }: PaintRowProps): ReactElement {
  return (
    <ListRow
      label={describeColor(color)}
      detail={formatColorDetails(color)}
      leading={<ColorPatch hex={color.hex} style={styles.patch} />}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ patch: { width: 64, height: 48 } });
