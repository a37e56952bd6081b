import { Children, Fragment, type PropsWithChildren } from 'react';
import { View, type ViewProps } from 'react-native';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import type { ColorToken } from './theme/palette';

export function Card({ className = '', ...viewProps }: ViewProps) {
  return (
    <View
      className={`rounded-xl border border-border bg-card p-4 ${className}`}
      {...viewProps}
    />
  );
}

interface CardTitleProps {
  icon: IconGlyph;
  title: string;
  color?: ColorToken;
}

export function CardTitle({ icon, title, color = 'primary' }: CardTitleProps) {
  return (
    <View className="flex-row items-center gap-2">
      <Icon glyph={icon} color={color} />
      <Text role="heading" isBold className="shrink">
        {title}
      </Text>
    </View>
  );
}

export function Divider() {
  return <View className="h-px bg-border" />;
}

/** A card of edge-to-edge rows with a divider between each two. */
export function ListCard({ children }: PropsWithChildren) {
  return (
    <View className="overflow-hidden rounded-xl border border-border bg-card">
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
