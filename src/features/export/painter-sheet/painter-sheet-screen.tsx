import { useLocales } from 'expo-localization';
import PaintRoller from 'lucide-react-native/icons/paint-roller';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../../../components/button';
import { ChipRow } from '../../../components/chip-row';
import { EmptyState } from '../../../components/empty-state';
import { showNotice } from '../../../components/notices';
import { navigateBack, Screen } from '../../../components/screen';
import { SPACING, useThemeColors } from '../../../components/theme';
import { useAsyncAction } from '../../../components/use-async-action';
import type { Design, DesignContent } from '../../../core/design/types';
import { hasVisibleFinish } from '../../../core/handover/finish-schedule';
import { createSheetPages } from '../../../core/handover/sheet-pages';
import { resolveUnitFormat } from '../../../core/handover/units';
import { usePlatform } from '../../../platform/platform-context';
import { renderSheetPage } from '../../../rendering/export/painter-sheet';
import { useLibrary } from '../../../storage/library-context';
import { useEditor } from '../../editor/editor-context';
import { useSession } from '../../editor/session/session-context';
import { SessionGate } from '../../editor/session-gate';
import { useTextureSource } from '../../textures/use-texture-source';
import { loadPrintFonts } from '../print-fonts';
import { SHARE_FAILURE_MESSAGE, shareImage } from '../share-image';
import { useTextureNames } from '../use-texture-names';
import { findMarkerPositions } from './marker-positions';
import { SheetForm } from './sheet-form';
import { SheetPreview } from './sheet-preview';
import { useFieldDrafts } from './use-field-drafts';

const SIDE_PANEL_WIDTH = 400;
/** A fraction of the window's height. It leaves the first paint in view. */
const PREVIEW_HEIGHT_RATIO = 0.62;

function PainterSheet({ design: { name, content } }: { design: Design }): ReactElement {
  const colors = useThemeColors();
  const editor = useEditor();
  const library = useLibrary();
  const platform = usePlatform();
  const { loader } = useSession();
  const { readTexture } = useTextureSource();
  const getTextureName = useTextureNames();
  const drafts = useFieldDrafts();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;

  const [locale] = useLocales();
  const { unitSystem } = content.painterBrief;
  const options = useMemo(
    () => ({ format: resolveUnitFormat(unitSystem, locale), getTextureName }),
    [getTextureName, locale, unitSystem],
  );
  const pages = createSheetPages(name, content, options);
  const [pageIndex, setPageIndex] = useState(0);
  const pageSuffix = pages.length > 1 ? ` page ${pageIndex + 1}` : '';

  const renderContent = useCallback(
    async (sheetContent: DesignContent) => {
      const fonts = await loadPrintFonts(platform);
      const positionByRegionId = await findMarkerPositions(loader, sheetContent.regions);
      const page = createSheetPages(name, sheetContent, options)[pageIndex];
      return renderSheetPage({ loader, fonts, readTexture, positionByRegionId }, sheetContent, page);
    },
    [loader, name, options, pageIndex, platform, readTexture],
  );
  const createPreviewImage = useCallback(() => renderContent(content), [content, renderContent]);

  const sharing = useAsyncAction(async () => {
    const refusal = drafts.commitDrafts();
    if (refusal) return showNotice(refusal);
    Keyboard.dismiss();
    return shareImage(library, { designName: name, subject: `paint sheet${pageSuffix}` }, () =>
      renderContent(editor.state.getState().history.present),
    );
  }, SHARE_FAILURE_MESSAGE);

  const preview = (
    <SheetPreview
      createImage={createPreviewImage}
      style={isLandscape ? styles.fill : { height: height * PREVIEW_HEIGHT_RATIO }}
    />
  );
  return (
    <View style={[styles.fill, styles.row]}>
      {isLandscape && preview}
      <View style={isLandscape ? styles.sidePanel : styles.fill}>
        <ScrollView keyboardShouldPersistTaps="handled">
          {!isLandscape && preview}
          <View style={styles.form}>
            <SheetForm
              entries={pages.flatMap(({ entries }) => entries)}
              drafts={drafts}
              brief={content.painterBrief}
              format={options.format}
            />
          </View>
        </ScrollView>
        <View style={[styles.footer, { borderTopColor: colors.hairline }]}>
          {pages.length > 1 && (
            <ChipRow
              label="Page"
              options={pages.map((_, index) => ({ value: String(index), label: `Page ${index + 1}` }))}
              value={String(pageIndex)}
              onChange={(value) => setPageIndex(Number(value))}
            />
          )}
          <Button
            variant="primary"
            label={`Share${pageSuffix}`}
            icon={Share}
            isBusy={sharing.isRunning}
            onPress={() => sharing.run()}
          />
        </View>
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
