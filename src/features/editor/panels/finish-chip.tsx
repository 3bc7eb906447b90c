import Slash from 'lucide-react-native/icons/slash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/icon';
import { ColorPatch } from '../../../components/swatch';
import { RADIUS, useThemeColors } from '../../../components/theme';
import { describeColor } from '../../../core/color/describe-color';
import type { Finish } from '../../../core/design/types';
import { TextureThumbnail } from '../../textures/texture-thumbnail';
import { useTexture } from '../../textures/use-textures';

const CHIP_SIZE = 32;

export function useFinishName(finish: Finish): string {
  const texture = useTexture(finish.type === 'texture' ? finish.textureId : null);
  return finish.type === 'color' ? describeColor(finish.color) : (texture?.name ?? 'None');
}

export function FinishChip({ finish }: { finish: Finish }): ReactElement {
  const colors = useThemeColors();
  switch (finish.type) {
    case 'color':
      return <ColorPatch hex={finish.color.hex} style={styles.chip} />;
    case 'texture':
      return <TextureThumbnail textureId={finish.textureId} size={CHIP_SIZE} />;
    case 'none':
      return (
        <View style={[styles.chip, { backgroundColor: colors.fill }]}>
          <Icon icon={Slash} color="outline" size={16} />
        </View>
      );
  }
}

const styles = StyleSheet.create({
  chip: {
    width: CHIP_SIZE,
    height: CHIP_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.picture,
  },
});
