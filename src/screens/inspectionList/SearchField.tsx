import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { TextField } from '../../components/TextField';
import { radius, sizes, spacing } from '../../theme';

const LABEL = 'Search title or supplier';

interface SearchFieldProps {
  value: string;
  onChange: (value: string) => void;
  onFocus: () => void;
}

export function SearchField({ value, onChange, onFocus }: SearchFieldProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.container}>
      <TextField
        label={LABEL}
        isLabelHidden
        placeholder={fontScale > 1.3 ? 'Search' : LABEL}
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
