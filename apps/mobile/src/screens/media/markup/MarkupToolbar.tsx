import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppPressable, AppText, Icon, type IconName } from '../../../components';
import {
  iconSizes,
  markupColors,
  mediaColors,
  radii,
  sizes,
  spacing,
  type MarkupColorName,
} from '../../../theme';
import type { MarkupTool, StrokeStyle } from './strokes';

interface MarkupToolbarProps {
  value: StrokeStyle;
  onChange: (value: StrokeStyle) => void;
}

const TOOLS: { tool: MarkupTool; icon: IconName }[] = [
  { tool: 'pen', icon: 'pencil' },
  { tool: 'arrow', icon: 'arrow-forward' },
  { tool: 'circle', icon: 'ellipse-outline' },
];
const COLOR_NAMES = Object.keys(markupColors) as MarkupColorName[];

export function MarkupToolbar({ value, onChange }: MarkupToolbarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View role="radiogroup" style={styles.row}>
        {COLOR_NAMES.map((colorName) => (
          <AppPressable
            key={colorName}
            role="radio"
            aria-label={t(`media.markup.color.${colorName}`)}
            aria-checked={colorName === value.colorName}
            onPress={() => onChange({ ...value, colorName })}
            style={[
              styles.colorButton,
              colorName === value.colorName && styles.selectedColorButton,
            ]}
          >
            <View style={[styles.swatch, { backgroundColor: markupColors[colorName] }]} />
          </AppPressable>
        ))}
      </View>
      <View role="radiogroup" style={styles.row}>
        {TOOLS.map(({ tool, icon }) => {
          const isSelected = tool === value.tool;
          const color = isSelected ? mediaColors.background : mediaColors.foreground;
          return (
            <AppPressable
              key={tool}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange({ ...value, tool })}
              style={[styles.toolButton, isSelected && styles.selectedToolButton]}
            >
              <Icon name={icon} color={color} size={iconSizes.sm} />
              <AppText variant="label" style={{ color }}>
                {t(`media.markup.tool.${tool}`)}
              </AppText>
            </AppPressable>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  colorButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: spacing.xs,
    borderWidth: 3,
    borderRadius: radii.pill,
    borderColor: mediaColors.background,
  },
  selectedColorButton: { borderColor: mediaColors.foreground },
  swatch: { flex: 1, borderRadius: radii.pill },
  toolButton: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
    minHeight: sizes.touchTarget,
    borderRadius: radii.card,
    backgroundColor: mediaColors.control,
  },
  selectedToolButton: { backgroundColor: mediaColors.foreground },
});
