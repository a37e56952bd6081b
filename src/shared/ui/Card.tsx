import { Children, Fragment, type PropsWithChildren } from 'react';
import { View, type ViewProps } from 'react-native';

export function Card({ className = '', ...viewProps }: ViewProps) {
  return (
    <View
      className={`rounded-xl border border-border bg-card p-4 ${className}`}
      {...viewProps}
    />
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
