import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { PhotoImage } from '../../components/photos/PhotoImage';
import type { Logo } from '../../domain/settings/settings';
import { useActions, useAppState } from '../../providers/AppStoreProvider';
import { useToast } from '../../providers/ToastProvider';
import type { LogoProblem } from '../../store/actions/logoActions';
import { lightTheme, radius, spacing, useFontScale, useTheme } from '../../theme';
import { useLogoPicker } from './useLogoPicker';

/** At the default text size. Without a basis, Yoga gives a view with a growing child a whole line. */
const BUTTONS_WIDTH = 128;

const PROBLEM_TEXTS: Record<LogoProblem, { title: string; message?: string }> = {
  libraryDenied: { title: 'Photo library access is off' },
  pickerFailed: {
    title: 'No logo was added',
    message: 'Try again. A picture kept in the cloud needs a connection.',
  },
  storageFull: { title: 'Not enough storage', message: 'Free up some space, then try again.' },
  unreadable: { title: 'Picture could not be read', message: 'Choose a PNG or JPEG picture.' },
};

/** White in both themes, like the page that the logo is printed on. */
function LogoPreview({ logo }: { logo: Logo }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label="Your logo"
      style={[styles.preview, { borderColor: colors.border }]}
    >
      <View style={styles.image}>
        <PhotoImage
          uri={logo.dataUri}
          contentFit="contain"
          fallback={<Icon name="image-outline" tone="secondary" />}
        />
      </View>
    </View>
  );
}

export function LogoField(): ReactElement {
  const { updateSettings, openAppSettings } = useActions();
  const { showToast } = useToast();
  const logo = useAppState((state) => state.settings.logo);
  const fontScale = useFontScale();
  const { isPicking, problem, openPicker } = useLogoPicker();
  const settingsAction = { label: 'Open Settings', onPress: () => void openAppSettings() };

  function removeLogo(): void {
    void updateSettings({ logo: null });
    showToast({
      message: 'Logo removed',
      action: { label: 'Undo', onPress: () => void updateSettings({ logo }) },
    });
  }

  return (
    <Field label="Logo">
      <View style={styles.row}>
        {logo && <LogoPreview logo={logo} />}
        <View style={[styles.buttons, { flexBasis: BUTTONS_WIDTH * fontScale }]}>
          <Button
            label={logo ? 'Change' : 'Add logo'}
            accessibilityLabel={logo ? 'Change logo' : 'Add logo'}
            variant="tinted"
            icon={logo ? undefined : 'image-outline'}
            isBusy={isPicking}
            onPress={openPicker}
            style={styles.pickButton}
          />
          {logo && <IconButton icon="trash-outline" label="Remove logo" onPress={removeLogo} />}
        </View>
      </View>
      {problem && (
        <Notice
          isAlert
          {...PROBLEM_TEXTS[problem]}
          actions={problem === 'libraryDenied' ? [settingsAction] : []}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  preview: {
    flexGrow: 2,
    flexBasis: 104,
    height: 64,
    padding: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.input,
    backgroundColor: lightTheme.colors.surface,
  },
  image: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  buttons: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  pickButton: { flexGrow: 1 },
});
