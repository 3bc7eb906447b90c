import { useLocales } from 'expo-localization';
import PaintRoller from 'lucide-react-native/icons/paint-roller';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '../../../components/button';
import { ChipRow } from '../../../components/chip-row';
import { EmptyState } from '../../../components/empty-state';
import { FixedBar } from '../../../components/fixed-bar';
import { showNotice } from '../../../components/notices';
import { navigateBack, Screen } from '../../../components/screen';
import { SIDE_PANEL_WIDTH, SPACING, useThemeColors } from '../../../components/theme';
import { useAsyncAction } from '../../../components/use-async-action';
import { useSkiaResource } from '../../../components/use-skia-resource';
import { useWindowLayout } from '../../../components/use-window-layout';
import type { Design } from '../../../core/design/types';
import { hasVisibleFinish } from '../../../core/handover/finish-schedule';
import { createSheetPages } from '../../../core/handover/sheet-pages';
import { resolveUnitFormat } from '../../../core/handover/units';
import { renderSheetPage, type SheetAssets } from '../../../rendering/export/painter-sheet';
import { useLibrary } from '../../../storage/library-context';
import { useEditor } from '../../editor/editor-context';
import { SessionGate } from '../../editor/session-gate';
import { useTextureNames } from '../../textures/use-textures';
import { SHARE_FAILURE_MESSAGE, shareImage } from '../share-image';
import { FormScrollView } from './form-scroll-view';
import { SheetForm } from './sheet-form';
import { SheetPreview } from './sheet-preview';
import { useFieldDrafts } from './use-field-drafts';
import { useSheetAssets } from './use-sheet-assets';

/** A fraction of the window's height. It leaves the first paint in view. */
const PREVIEW_HEIGHT_RATIO = 0.56;

function PainterSheet({ design: { name, content } }: { design: Design }): ReactElement {
  const colors = useThemeColors();
  const editor = useEditor();
  const library = useLibrary();
  const getTextureName = useTextureNames();
  const drafts = useFieldDrafts();
  const { height, hasSidePanel } = useWindowLayout();

  const [locale] = useLocales();
  const { unitSystem } = content.painterBrief;
  const options = useMemo(
    () => ({ format: resolveUnitFormat(unitSystem, locale), getTextureName }),
    [getTextureName, locale, unitSystem],
  );
  const pages = useMemo(() => createSheetPages(name, content, options), [content, name, options]);
  const [requestedPageIndex, setPageIndex] = useState(0);
  // An edited code can merge two paints, which can remove a page.
  const pageIndex = Math.min(requestedPageIndex, pages.length - 1);
  const pageSuffix = pages.length > 1 ? ` page ${pageIndex + 1}` : '';

  const [{ resource: assets, error: assetError }, reloadAssets] = useSheetAssets(content);
  const pageImage = useSkiaResource(
    useCallback(async () => assets && renderSheetPage(assets, pages[pageIndex]), [assets, pageIndex, pages]),
  );

  const shareAction = useAsyncAction(async (loadedAssets: SheetAssets) => {
    const refusal = drafts.commitDrafts();
    if (refusal) return showNotice(refusal);
    Keyboard.dismiss();
    const page = createSheetPages(name, editor.getContent(), options)[pageIndex];
    return shareImage(library, { designName: name, subject: `paint sheet${pageSuffix}` }, async () =>
      renderSheetPage(loadedAssets, page),
    );
  }, SHARE_FAILURE_MESSAGE);

  const preview = (
    <SheetPreview
      image={pageImage.resource}
      isStale={pageImage.isStale || !assets}
      hasFailed={Boolean(assetError ?? pageImage.error)}
      onRetry={reloadAssets}
      style={hasSidePanel ? styles.fill : { height: height * PREVIEW_HEIGHT_RATIO }}
    />
  );
  return (
    <View style={[styles.fill, styles.row]}>
      {hasSidePanel && preview}
      <View style={hasSidePanel ? styles.sidePanel : styles.fill}>
        <FormScrollView>
          {!hasSidePanel && preview}
          <View style={styles.form}>
            <SheetForm
              entries={pages.flatMap(({ entries }) => entries)}
              drafts={drafts}
              brief={content.painterBrief}
              format={options.format}
            />
          </View>
        </FormScrollView>
        <FixedBar style={[styles.footer, { borderTopColor: colors.hairline }]}>
          {pages.length > 1 && (
            <ChipRow
              label="Page"
              options={pages.map((_, index) => ({ value: index, label: `Page ${index + 1}` }))}
              value={pageIndex}
              onChange={setPageIndex}
            />
          )}
          <Button
            variant="primary"
            label={`Share${pageSuffix}`}
            icon={Share}
            isBusy={shareAction.isRunning}
            disabled={!assets}
            onPress={() => assets && shareAction.run(assets)}
          />
        </FixedBar>
      </View>
    </View>
  );
}

export function PainterSheetScreen(): ReactElement {
  return (
    <SessionGate>
      {(design) => (
        <Screen title="Painter’s sheet">
          {design.content.regions.some(hasVisibleFinish) ? (
            <PainterSheet design={design} />
          ) : (
            <EmptyState
              icon={PaintRoller}
              title="No paint yet"
              message="Choose a wall and a color first. The sheet then lists each paint for your painter."
            >
              <Button variant="primary" label="Back to the design" onPress={navigateBack} />
            </EmptyState>
          )}
        </Screen>
      )}
    </SessionGate>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  sidePanel: { width: SIDE_PANEL_WIDTH },
  form: { paddingHorizontal: SPACING.page, paddingBottom: SPACING.page },
  footer: {
    paddingHorizontal: SPACING.page,
    paddingVertical: SPACING.md,
    gap: SPACING.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
