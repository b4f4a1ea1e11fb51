import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAppState } from '../../providers/AppStoreProvider';
import { useServices } from '../../providers/ServicesProvider';
import { CSS_PIXELS_PER_POINT, PAGE_SIZES } from '../../report/pageFormat';
import { radius, shadows, spacing, useFontScale, useTheme } from '../../theme';

/** Leaves the file's name and size in view below the page. Larger text shrinks the page. */
const WINDOW_HEIGHT_FRACTION = 0.44;

const PLACEHOLDER_BARS = [
  { width: '45%', height: '4%' },
  { width: '70%', height: '14%' },
  { width: '100%', height: '12%' },
  { width: '100%', height: '20%' },
  { width: '100%', height: '20%' },
] as const;

/** Shows page 1 on a sheet of the report's paper size, or its outline while `html` is null. */
export function CoverPreview({ html }: { html: string | null }): ReactElement {
  const { HtmlView } = useServices();
  const { colors } = useTheme();
  const pageSize = useAppState(({ settings }) => PAGE_SIZES[settings.paperSize]);
  const aspectRatio = pageSize.width / pageSize.height;
  const { height } = useWindowDimensions();
  const fontScale = useFontScale();
  const width = (height * WINDOW_HEIGHT_FRACTION * aspectRatio) / Math.max(fontScale, 1);
  return (
    <View style={[styles.sheet, { width, backgroundColor: colors.surface }]}>
      <View style={[styles.page, { aspectRatio }]}>
        {html === null ? (
          <View style={styles.placeholder}>
            {PLACEHOLDER_BARS.map((size, index) => (
              <View key={index} style={[styles.bar, size, { backgroundColor: colors.fill }]} />
            ))}
          </View>
        ) : (
          <HtmlView
            html={html}
            contentWidth={Math.round(pageSize.width * CSS_PIXELS_PER_POINT)}
            accessibilityLabel="First page of the report"
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    alignSelf: 'center',
    maxWidth: '100%',
    borderRadius: radius.input,
    boxShadow: shadows.card,
  },
  page: { width: '100%', borderRadius: radius.input, overflow: 'hidden' },
  placeholder: { flex: 1, justifyContent: 'space-evenly', paddingHorizontal: '7%' },
  bar: { borderRadius: spacing.xs },
});
