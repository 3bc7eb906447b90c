import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { IconButton } from '../../components/button';
import { ChipRow } from '../../components/chip-row';
import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import {
  MAX_FONT_SCALE,
  MIN_TARGET_SIZE,
  RADIUS,
  SPACING,
  TYPOGRAPHY,
  useThemeColors,
} from '../../components/theme';
import { COLOR_FAMILIES } from '../../core/color/color-family';
import type { CatalogSearch } from './use-catalog-search';

const FAMILY_OPTIONS = [
  { value: null, label: 'All' },
  ...COLOR_FAMILIES.map((family) => ({
    value: family,
    label: `${family[0].toUpperCase()}${family.slice(1)}s`,
  })),
];

export function CatalogFilters({
  search,
  onSearchFocus,
}: {
  search: CatalogSearch;
  onSearchFocus?: () => void;
}): ReactElement {
  const colors = useThemeColors();
  const { filter, catalogs, results, isLoading } = search;
  const hasQuery = filter.query !== '';
  // A query covers every family and catalog, and the chips give their room to its results.
  const setQuery = (query: string): void => search.setFilter({ query, family: null, catalogId: null });

  return (
    <View>
      <View style={[styles.searchBox, { backgroundColor: colors.fill }]}>
        <Icon icon={Search} color="secondaryText" size={18} />
        <TextInput
          aria-label="Search colors"
          placeholder="Name, code or hex"
          placeholderTextColor={colors.secondaryText}
          value={filter.query}
          maxFontSizeMultiplier={MAX_FONT_SCALE.content}
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="off"
          returnKeyType="search"
          onChangeText={setQuery}
          onFocus={onSearchFocus}
          style={[styles.input, { color: colors.text }]}
        />
        {hasQuery && <IconButton label="Clear search" icon={X} onPress={() => setQuery('')} />}
      </View>
      {!hasQuery && catalogs.length > 1 && (
        <ChipRow
          label="Source"
          options={[
            { value: null, label: 'All catalogs' },
            ...catalogs.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={filter.catalogId}
          onChange={(catalogId) => search.setFilter({ ...filter, catalogId })}
        />
      )}
      {!hasQuery && (
        <ChipRow
          label="Color family"
          options={FAMILY_OPTIONS}
          value={filter.family}
          onChange={(family) => search.setFilter({ ...filter, family })}
        />
      )}
      {(isLoading || results.length === 0) && (
        <Text role="status" color="secondaryText" style={styles.status}>
          {isLoading
            ? 'Loading your catalogs…'
            : 'No colors found. For a brand’s own names and codes, import its list under Palettes.'}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  searchBox: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    marginVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    marginLeft: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
  status: { marginVertical: SPACING.sm },
});
