import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { size, space, themedStyles } from '../../theme';
import { AppText, Card, FontScaleLimit, Touchable } from '../common';

export interface TableColumn<Row> {
  title: string;
  /** A fixed width in dp. Without it, the column takes `flex` shares of the remaining width. */
  width?: number;
  /** Defaults to 1. */
  flex?: number;
  /** A string is rendered as body text of at most two lines. */
  render(row: Row): ReactNode;
}

interface TableProps<Row> extends Pick<
  FlashListProps<Row>,
  'onEndReached' | 'onRefresh' | 'refreshing'
> {
  /** The table's accessible name. */
  label: string;
  columns: TableColumn<Row>[];
  rows: readonly Row[];
  getRowKey(row: Row): string;
  /** Makes each row pressable and focusable. */
  onRowPress?(row: Row): void;
  /** Rendered when `rows` is empty. */
  empty: ReactElement;
  /** Rendered after the last row. */
  footer?: ReactElement | null;
}

/** A virtualized table in a card, with a fixed header row. It fills its parent. */
export function Table<Row>({
  label,
  columns,
  rows,
  getRowKey,
  onRowPress,
  empty,
  footer,
  ...listProps
}: TableProps<Row>) {
  const styles = useStyles();
  return (
    <FontScaleLimit>
      <Card flush role="table" aria-label={label} style={styles.fill}>
        <View role="row" style={[styles.row, styles.headerRow]}>
          {columns.map(column => (
            <View
              key={column.title}
              role="columnheader"
              style={getColumnStyle(column)}
            >
              <AppText variant="overline" tone="muted" numberOfLines={1}>
                {column.title}
              </AppText>
            </View>
          ))}
        </View>
        <FlashList
          {...listProps}
          role="rowgroup"
          // With no focusable row, the list itself takes focus so that the keyboard can scroll it.
          tabIndex={onRowPress ? undefined : 0}
          data={rows}
          keyExtractor={getRowKey}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          ListEmptyComponent={<SpanningRow>{empty}</SpanningRow>}
          ListFooterComponent={footer && <SpanningRow>{footer}</SpanningRow>}
          renderItem={({ item }) => (
            <TableRow row={item} columns={columns} onRowPress={onRowPress} />
          )}
        />
      </Card>
    </FontScaleLimit>
  );
}

function getColumnStyle<Row>({ width, flex = 1 }: TableColumn<Row>) {
  return width === undefined ? { flex } : { width };
}

function TableRow<Row>({
  row,
  columns,
  onRowPress,
}: { row: Row } & Pick<TableProps<Row>, 'columns' | 'onRowPress'>) {
  const styles = useStyles();
  const cells = columns.map(column => {
    const content = column.render(row);
    return (
      <View key={column.title} role="cell" style={getColumnStyle(column)}>
        {typeof content === 'string' ? (
          <AppText numberOfLines={2}>{content}</AppText>
        ) : (
          content
        )}
      </View>
    );
  });
  return onRowPress ? (
    <Touchable role="row" onPress={() => onRowPress(row)} style={styles.row}>
      {cells}
    </Touchable>
  ) : (
    <View role="row" style={styles.row}>
      {cells}
    </View>
  );
}

function SpanningRow({ children }: { children: ReactNode }) {
  return (
    <View role="row">
      <View role="cell">{children}</View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  fill: { flex: 1 },
  row: {
    minHeight: size.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  headerRow: { minHeight: 44, backgroundColor: colors.inset },
}));
