import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { ChoiceButtons } from '../../components/ChoiceButtons';
import { Field } from '../../components/Field';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { getSeverityNote } from '../../domain/defects/defectGuidance';
import type { Inspection } from '../../domain/inspection/inspection';
import { SEVERITIES, SEVERITY_LABELS } from '../../domain/inspection/severity';
import { spacing } from '../../theme';
import type { DefectControl } from './defectControl';
import { SeveritySheet } from './SeveritySheet';

const OPTIONS = SEVERITIES.map((value) => ({ value, label: SEVERITY_LABELS[value], tone: value }));

interface SeverityFieldProps {
  control: DefectControl;
  inspection: Inspection;
  isSaved: boolean;
}

export function SeverityField({ control, inspection, isSaved }: SeverityFieldProps): ReactElement {
  const { value, onChange } = useController({ control, name: 'severity' }).field;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const note = value && getSeverityNote(inspection, value);
  const infoButton = (
    <IconButton
      icon="information-circle-outline"
      iconSize={22}
      tone="primary"
      label="About severity"
      onPress={() => setIsSheetOpen(true)}
      style={styles.infoButton}
    />
  );

  return (
    <>
      <Field label="Severity" accessory={infoButton} style={styles.field}>
        <ChoiceButtons label="Severity" options={OPTIONS} value={value} onChange={onChange} />
      </Field>
      {note && (
        <Notice
          isAlert
          tone={note.isWarning ? 'warning' : 'primary'}
          title={note.title}
          message={note.message}
        />
      )}
      {isSaved && value === null && (
        <Notice message="Choose a severity, so that this defect is counted." />
      )}
      <SeveritySheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  // The button keeps its full target inside the field, which takes the room from the card's padding.
  field: { marginTop: -spacing.md, gap: 0 },
  infoButton: { marginRight: -spacing.md },
});
