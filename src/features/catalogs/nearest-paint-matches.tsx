import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/text';
import { describeCloseness, findPaintMatches } from '../../core/catalog/paint-matches';
import { formatColorDetails } from '../../core/color/describe-color';
import type { PaintColor } from '../../core/color/types';
import { PaintRow } from './paint-row';
import { BUNDLED_CATALOG, useIndexedCatalogs } from './use-indexed-catalogs';

interface NearestPaintMatchesProps {
  hex: string;
  count?: number;
  onSelect: (color: PaintColor) => void;
}

export function NearestPaintMatches({ hex, count = 3, onSelect }: NearestPaintMatchesProps): ReactElement {
  const { catalogs, isLoading } = useIndexedCatalogs();
  const matches = useMemo(() => {
    const importedSegments = catalogs.flatMap(({ id, segments }) =>
      id === BUNDLED_CATALOG.id ? [] : segments,
    );
    const bundledSegments = catalogs.find(({ id }) => id === BUNDLED_CATALOG.id)?.segments ?? [];
    return findPaintMatches(importedSegments, bundledSegments, hex, count);
  }, [catalogs, hex, count]);

  return (
    <View>
      {matches.map(({ color, distance }, index) => (
        <PaintRow
          key={index}
          color={color}
          detail={`${describeCloseness(distance)} · ${formatColorDetails(color)}`}
          onPress={() => onSelect(color)}
        />
      ))}
      {isLoading && (
        <Text role="status" variant="caption" color="secondaryText">
          Loading your catalogs…
        </Text>
      )}
    </View>
  );
}
