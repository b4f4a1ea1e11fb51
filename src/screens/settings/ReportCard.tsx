import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { Field } from '../../components/Field';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextField } from '../../components/TextField';
import { useActions, useAppState } from '../../providers/AppStoreProvider';
import { useDialog } from '../../providers/DialogProvider';
import { LogoField } from './LogoField';
import { useTextSetting } from './useTextSetting';

const PAPER_SIZE_OPTIONS = [
  { value: 'a4', label: 'A4' },
  { value: 'letter', label: 'Letter' },
] as const;

function useUnsavedTextGuard(hasUnsavedText: boolean): void {
  const navigation = useNavigation();
  const dialog = useDialog();
  usePreventRemove(hasUnsavedText, ({ data }) => {
    void dialog
      .confirm({
        title: 'Discard the text that is too long?',
        message: 'It is not saved until you shorten it. Your other settings are saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      })
      .then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });
}

export function ReportCard(): ReactElement {
  const { updateSettings } = useActions();
  const paperSize = useAppState((state) => state.settings.paperSize);
  const inspectorName = useTextSetting('inspectorName');
  const company = useTextSetting('company');
  const contact = useTextSetting('contact');
  const companyRef = useRef<TextInput>(null);
  const contactRef = useRef<TextInput>(null);
  useUnsavedTextGuard([inspectorName, company, contact].some(({ error }) => error !== undefined));

  return (
    <Card>
      <CardHeader title="Your reports" caption="Printed on the cover. All optional." />
      <TextField
        {...inspectorName}
        label="Inspector name"
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => companyRef.current?.focus()}
      />
      <TextField
        {...company}
        ref={companyRef}
        label="Company"
        autoCapitalize="words"
        textContentType="organizationName"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => contactRef.current?.focus()}
      />
      <TextField
        {...contact}
        ref={contactRef}
        label="Contact"
        placeholder="Email or phone"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <LogoField />
      <Field label="Paper size">
        <SegmentedControl
          label="Paper size"
          options={PAPER_SIZE_OPTIONS}
          value={paperSize}
          onChange={(value) => void updateSettings({ paperSize: value })}
        />
      </Field>
    </Card>
  );
}
