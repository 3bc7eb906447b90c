import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileUp from 'lucide-react-native/icons/file-up';
import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '../../components/button';
import { ErrorText } from '../../components/error-text';
import { ListRow } from '../../components/list-row';
import { Screen } from '../../components/screen';
import { Text } from '../../components/text';
import { CONTENT_COLUMN_STYLE, SPACING } from '../../components/theme';
import { useAsyncAction } from '../../components/use-async-action';
import { formatCount } from '../../core/format-count';
import type { ColorCatalog } from '../../core/library/types';
import { UserFacingError } from '../../core/user-facing-error';
import { usePlatform } from '../../platform/platform-context';
import { useCatalogs } from '../../storage/library-context';
import { CatalogImportSheet } from './catalog-import-sheet';
import { CatalogMenu } from './catalog-menu';
import { type PendingImport, pickCatalogFile } from './pick-catalog-file';
import { BUNDLED_CATALOG } from './use-indexed-catalogs';

function CatalogRow({
  catalog,
  menu,
}: {
  catalog: Omit<ColorCatalog, 'createdAt'>;
  menu?: ReactNode;
}): ReactElement {
  return (
    <ListRow
      label={catalog.name}
      detail={formatCount(catalog.colorCount, 'color')}
      icon={BookOpen}
      trailing={menu}
      onPress={() => router.navigate({ pathname: '/catalog/[catalogId]', params: { catalogId: catalog.id } })}
    />
  );
}

export function CatalogsScreen(): ReactElement {
  const platform = usePlatform();
  const catalogs = useCatalogs();
  const [pendingImport, setPendingImport] = useState<PendingImport | null>(null);
  // The reason stays on screen, because the user leaves the app to fix the file.
  const [refusalReason, setRefusalReason] = useState<string | null>(null);

  const pickFileAction = useAsyncAction(async () => {
    setRefusalReason(null);
    try {
      setPendingImport(await pickCatalogFile(platform));
    } catch (error) {
      if (!(error instanceof UserFacingError)) throw error;
      setRefusalReason(error.message);
    }
  }, 'Can’t open this file.');

  return (
    <Screen title="Paint catalogs">
      <ScrollView contentContainerStyle={styles.content}>
        <Text color="secondaryText">
          Import a paint brand’s color list, and search and camera matches will give you codes to ask for in
          the store.
        </Text>
        <Button
          label="Import catalog"
          icon={FileUp}
          variant="primary"
          isBusy={pickFileAction.isRunning}
          onPress={() => pickFileAction.run()}
        />
        <ErrorText variant="body" message={refusalReason} />
        <Text variant="caption" color="secondaryText">
          Many brands offer an Adobe swatch file (.ase) on their website. A CSV file works too, with name,
          code, and hex or R, G, B columns. Up to 50,000 colors and 20 MB.
        </Text>
        <View style={styles.list}>
          {catalogs.map((catalog) => (
            <CatalogRow key={catalog.id} catalog={catalog} menu={<CatalogMenu catalog={catalog} />} />
          ))}
          <CatalogRow catalog={BUNDLED_CATALOG} />
        </View>
        <Text variant="caption" color="secondaryText">
          The built-in colors belong to no brand. They derive from Robert Ridgway’s Color Standards and Color
          Nomenclature (1912) and the ISCC–NBS color system. LRV is the approximate share of light that a
          color reflects, from 0 to 100.
        </Text>
      </ScrollView>
      {pendingImport && (
        <CatalogImportSheet pendingImport={pendingImport} onClose={() => setPendingImport(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    ...CONTENT_COLUMN_STYLE,
    gap: SPACING.md,
    padding: SPACING.page,
    paddingTop: SPACING.sm,
  },
  list: { marginTop: SPACING.md },
});
