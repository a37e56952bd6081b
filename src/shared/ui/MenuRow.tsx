import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, Switch, View } from 'react-native';
import { Icon, IconTile, type IconGlyph } from './Icon';
import { Text } from './Text';
import { PALETTES } from './theme/palette';
import { usePalette } from './theme/usePalette';

const ROW_CLASSES = 'min-h-14 flex-row items-center gap-3 px-4 py-3';

interface RowLabelProps {
  icon?: IconGlyph;
  label: string;
  description?: string;
}

function RowLabel({ icon, label, description }: RowLabelProps) {
  return (
    <>
      {icon && <IconTile glyph={icon} />}
      <View className="flex-1">
        <Text>{label}</Text>
        {description !== undefined && (
          <Text size="xs" color="muted-foreground">
            {description}
          </Text>
        )}
      </View>
    </>
  );
}

interface MenuRowProps extends RowLabelProps {
  /** Replaces the chevron. */
  accessory?: ReactNode;
  onPress: () => void;
}

export function MenuRow({ accessory, onPress, ...labelProps }: MenuRowProps) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${ROW_CLASSES} active:bg-muted`}
    >
      <RowLabel {...labelProps} />
      {accessory ?? <Icon glyph={ChevronRight} />}
    </Pressable>
  );
}

/** A row that only shows information. */
export function InfoRow(labelProps: RowLabelProps) {
  return (
    <View accessible className={ROW_CLASSES}>
      <RowLabel {...labelProps} />
    </View>
  );
}

interface SwitchRowProps extends RowLabelProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...labelProps }: SwitchRowProps) {
  const palette = usePalette();
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => onChange(!isOn)}
      className={`${ROW_CLASSES} active:bg-muted`}
    >
      <RowLabel {...labelProps} />
      <Switch
        // Switch does not map aria-label.
        accessibilityLabel={labelProps.label}
        className="self-center"
        value={isOn}
        onValueChange={onChange}
        thumbColor={PALETTES.light.card}
        trackColor={{ false: palette.outline, true: palette.primary }}
      />
    </Pressable>
  );
}
