import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TEMPLATE_MODULE_BY_FILE_NAME } from '../../../assets/templates/modules';
import { Text } from '../../components/text';
import { RADIUS, SPACING, useThemeColors } from '../../components/theme';
import { Touchable } from '../../components/touchable';
import type { Template } from './types';

interface TemplateTileProps {
  template: Template;
  width: number;
  onPress: () => void;
}

export function TemplateTile({ template, width, onPress }: TemplateTileProps): ReactElement {
  const colors = useThemeColors();
  const surfaceNames = template.regions.map((region) => region.name).join(', ');
  return (
    <Touchable
      aria-label={template.name}
      accessibilityHint={surfaceNames}
      onPress={onPress}
      style={{ width }}
    >
      <Image
        alt=""
        accessibilityLabel=""
        source={TEMPLATE_MODULE_BY_FILE_NAME[template.imageFileName]}
        style={[
          styles.preview,
          { aspectRatio: template.width / template.height, backgroundColor: colors.fill },
        ]}
      />
      <Text variant="heading">{template.name}</Text>
      <Text variant="caption" color="secondaryText">
        {surfaceNames}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  preview: { borderRadius: RADIUS.picture, marginBottom: SPACING.md },
});
