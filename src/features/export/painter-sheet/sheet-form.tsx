import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Ruler from 'lucide-react-native/icons/ruler';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/icon';
import { showNotice } from '../../../components/notices';
import { ColorPatch } from '../../../components/swatch';
import { Text } from '../../../components/text';
import { SPACING, useThemeColors } from '../../../components/theme';
import { Touchable } from '../../../components/touchable';
import { updateBrief } from '../../../core/handover/brief-edits';
import { getCoverage } from '../../../core/handover/quantity';
import { MAX_NOTE_LENGTH, type SheetEntry } from '../../../core/handover/sheet-pages';
import { formatQuantity } from '../../../core/handover/units';
import { DraftField, type FormProps } from './draft-field';
import { EstimateFields, LocationChips } from './estimate-fields';
import { PaintFields } from './paint-fields';

const ESTIMATE_SECTION_ID = 'estimate';

interface SectionProps {
  title: string;
  summary: string;
  leading: ReactNode;
  isExpanded: boolean;
  onToggle: () => void;
  children: ReactNode;
}

function Section({ title, summary, leading, isExpanded, onToggle, children }: SectionProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View style={[styles.section, { borderBottomColor: colors.hairline }]}>
      <Touchable
        aria-label={title}
        accessibilityHint={summary}
        aria-expanded={isExpanded}
        onPress={onToggle}
        style={styles.header}
      >
        <View style={styles.leading}>{leading}</View>
        <View style={styles.fill}>
          <Text variant="heading" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="secondaryText">
            {summary}
          </Text>
        </View>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="secondaryText" />
      </Touchable>
      {isExpanded && <View style={styles.body}>{children}</View>}
    </View>
  );
}

/** The optional details of the sheet. One section is open at a time. */
export function SheetForm({
  entries,
  ...formProps
}: FormProps & { entries: readonly SheetEntry[] }): ReactElement {
  const { drafts, brief, format } = formProps;
  const [expandedId, setExpandedId] = useState<string | null>(null);

  // A section stays open while it has a refused field, which would otherwise be hidden.
  function toggleSection(sectionId: string): void {
    const refusal = drafts.commitDrafts();
    if (refusal) showNotice(refusal);
    else setExpandedId(sectionId === expandedId ? null : sectionId);
  }

  return (
    <View style={styles.form}>
      <LocationChips {...formProps} />
      {entries.map(
        ({ material, regions, title, application, quantity }) =>
          material.type === 'color' && (
            <Section
              key={regions[0].id}
              title={title}
              summary={[...application, quantity?.purchase ?? 'Add sizes for a quantity'].join(' · ')}
              leading={<ColorPatch hex={material.color.hex} style={StyleSheet.absoluteFill} />}
              isExpanded={expandedId === regions[0].id}
              onToggle={() => toggleSection(regions[0].id)}
            >
              <PaintFields color={material.color} regions={regions} {...formProps} />
            </Section>
          ),
      )}
      <Section
        title="Units and coverage"
        summary={formatQuantity(getCoverage(brief), 'coverage', format)}
        leading={<Icon icon={Ruler} />}
        isExpanded={expandedId === ESTIMATE_SECTION_ID}
        onToggle={() => toggleSection(ESTIMATE_SECTION_ID)}
      >
        <EstimateFields {...formProps} />
      </Section>
      <DraftField
        multiline
        drafts={drafts}
        fieldId="note"
        label="Note for the painter"
        placeholder="Optional"
        maxLength={MAX_NOTE_LENGTH}
        storedText={brief.note}
        createRecipe={(note) => updateBrief({ note })}
        style={styles.note}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { paddingTop: SPACING.sm },
  section: { borderBottomWidth: StyleSheet.hairlineWidth },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  leading: { width: 36, height: 36, alignItems: 'center', justifyContent: 'center' },
  fill: { flex: 1 },
  body: { gap: SPACING.md, paddingBottom: SPACING.page },
  note: { marginTop: SPACING.lg },
});
