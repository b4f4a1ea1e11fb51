import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../providers/ServicesProvider';
import { contentColumn, radius, spacing, useTheme } from '../../theme';
import { AppText, type ForegroundTone } from '../AppText';
import { HEADER_MAX_FONT_SCALE } from '../HeaderBar';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';
import type { DrawingTool } from './useDrawing';

const TOOLS: readonly { tool: DrawingTool; label: string; icon: IconName }[] = [
  { tool: 'arrow', label: 'Arrow', icon: 'arrow-forward' },
  { tool: 'circle', label: 'Circle', icon: 'ellipse-outline' },
];

interface ToolbarButtonProps {
  label: string;
  icon: IconName;
  tone?: ForegroundTone;
  /** If defined, the button is a switch. */
  isOn?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

function ToolbarButton({
  label,
  icon,
  tone = 'default',
  isOn,
  isDisabled,
  onPress,
}: ToolbarButtonProps): ReactElement {
  const { colors, tones } = useTheme();
  const foreground = isOn ? 'onTone' : tone;
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor: isOn ? tones.primary.color : colors.surface }]}
    >
      <Icon name={icon} size={22} tone={foreground} />
      <AppText variant="label" tone={foreground} maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface PhotoToolbarProps {
  selectedTool: DrawingTool | null;
  canDraw: boolean;
  canUndo: boolean;
  onToolChange: (tool: DrawingTool | null) => void;
  onUndo: () => void;
  onDelete: () => void;
}

export function PhotoToolbar({
  selectedTool,
  canDraw,
  canUndo,
  onToolChange,
  onUndo,
  onDelete,
}: PhotoToolbarProps): ReactElement {
  const { haptics } = useServices();
  return (
    <View style={styles.toolbar}>
      {TOOLS.map(({ tool, label, icon }) => (
        <ToolbarButton
          key={tool}
          label={label}
          icon={icon}
          isOn={tool === selectedTool}
          isDisabled={!canDraw}
          onPress={() => {
            haptics.playEffect('selection');
            onToolChange(tool === selectedTool ? null : tool);
          }}
        />
      ))}
      <ToolbarButton
        label="Undo"
        icon="arrow-undo-outline"
        isDisabled={!canUndo}
        onPress={onUndo}
      />
      <ToolbarButton label="Delete" icon="trash-outline" tone="critical" onPress={onDelete} />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    ...contentColumn,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  button: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 10,
    borderRadius: radius.button,
  },
});
