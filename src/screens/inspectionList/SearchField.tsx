import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { TextField } from '../../components/TextField';
import { radius, sizes, spacing, useFontScale } from '../../theme';

const LABEL = 'Search title or supplier';
/** Above it, `LABEL` does not fit in the input as its placeholder. */
const MAX_LABEL_FONT_SCALE = 1.3;

interface SearchFieldProps {
  value: string;
  onChange: (value: string) => void;
  onFocus: () => void;
}

export function SearchField({ value, onChange, onFocus }: SearchFieldProps): ReactElement {
  const fontScale = useFontScale();
  return (
    <View style={styles.container}>
      <TextField
        label={LABEL}
        isLabelHidden
        placeholder={fontScale > MAX_LABEL_FONT_SCALE ? 'Search' : LABEL}
        value={value}
        onChangeText={onChange}
        onFocus={onFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        inputStyle={styles.input}
      />
      <View style={styles.icon}>
        <Icon name="search-outline" tone="secondary" />
      </View>
      {value !== '' && (
        <IconButton
          icon="close-circle"
          iconSize={20}
          tone="secondary"
          label="Clear search"
          onPress={() => onChange('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  input: { paddingLeft: 40, paddingRight: sizes.touchTarget, borderRadius: radius.card },
  icon: { position: 'absolute', left: spacing.md, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 2 },
});
