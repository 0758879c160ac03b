import { Children, Fragment, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { radii, shadows, spacing } from '@/theme/tokens';
import { createStyles } from '@/theme/useColors';

export function Card({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...props} />;
}

/** A card of rows with a divider between each pair. */
export function ListCard({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <Card style={styles.list}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

export function Divider() {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = createStyles((colors) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  list: { gap: 0, paddingVertical: spacing.xxs },
  divider: { height: 1, backgroundColor: colors.border },
}));
