import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles, RADIUS, SHADOW, SPACING } from '../theme/theme';
import { AppText } from './AppText';

export function SectionTitle({ children }: PropsWithChildren): ReactNode {
  return (
    <AppText role="heading" aria-level={2} variant="section">
      {children}
    </AppText>
  );
}

export function Card({
  title,
  children,
  style,
  ...viewProps
}: ViewProps & { title?: string }): ReactNode {
  const styles = useStyles();
  return (
    <View {...viewProps} style={[styles.card, styles.spaced, style]}>
      {title ? <SectionTitle>{title}</SectionTitle> : null}
      {children}
    </View>
  );
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

/** A card of rows with a divider between each two. */
export function RowCard({ children }: PropsWithChildren): ReactNode {
  return (
    <View style={useStyles().card}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

/** One row of a virtualised list whose rows together look like a `RowCard`. */
export function CardSegment({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<{ isFirst: boolean; isLast: boolean }>): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    boxShadow: SHADOW.card,
  },
  spaced: { paddingVertical: SPACING.lg, gap: SPACING.md },
  divider: { height: 1, backgroundColor: colors.divider },
  segment: {
    paddingHorizontal: SPACING.lg - 1,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  firstSegment: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastSegment: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
