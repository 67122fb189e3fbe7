import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useBackButton } from '../../hooks/useBackButton';
import { useMeasured } from '../../hooks/useMeasured';
import { shadow, size, space } from '../../theme';
import { Card } from '../common';
import { StatusPicker } from '../duty/StatusPicker';
import { CardDock } from './cards/CardDock';
import { SelectionCard } from './cards/SelectionCard';
import { FilterChips } from './FilterChips';
import { maxHeadingFontScale } from './ListHeading';
import { NoUnitsState } from './NoUnitsState';
import { handleHeight, UnitDrawer } from './UnitDrawer';
import { UnitMap, type MapLayoutProps } from './UnitMap';
import { rowHeight } from './UnitRow';
import { UnitSearch } from './UnitSearch';

/** The share of the map's height that the drawer covers at first. */
const peekShare = 0.28;
const peekIndex = 1;

/** With less map than this above a card, the search box would cover the selected marker. */
const minHeightWithSearch = 220;

/** The narrow layout: a full map under the search box and a drawer, which a card replaces. */
export function DrawerLayout({ MapView, board }: MapLayoutProps) {
  const { fontScale } = useWindowDimensions();
  const [{ height }, onLayout] = useMeasured();
  const [{ height: top }, onTopLayout] = useMeasured();
  const [card, onCardLayout] = useMeasured();
  const [snapIndex, setSnapIndex] = useState(peekIndex);

  const headingScale = Math.min(fontScale, maxHeadingFontScale);
  const collapsed = handleHeight * Math.max(1, headingScale * 0.8);
  const expanded = Math.max(collapsed, height - top - space.xs);
  const peek = Math.min(
    Math.max(collapsed + 1.5 * rowHeight, peekShare * height),
    expanded,
  );
  const snapPoints = [collapsed, peek, expanded];
  const isEmpty = board.loaded && board.units.length === 0;
  const { hasSelection } = board;
  const hasCard = hasSelection || isEmpty;
  const isCramped = hasSelection && height - card.height < minHeightWithSearch;
  const showsChips =
    !board.typedPoint && !isCramped && (!hasSelection || board.hasChipFilter);
  const coveredHeight = hasCard ? card.height : (snapPoints[snapIndex] ?? peek);
  const padding = {
    top: isCramped ? 0 : top,
    // An expanded drawer leaves no area to fit the units in.
    bottom: hasCard ? card.height : Math.min(coveredHeight, peek),
  };

  const isExpanded = !hasCard && snapIndex === snapPoints.length - 1;
  useBackButton(isExpanded ? () => setSnapIndex(peekIndex) : undefined);

  const isSearching = board.filter.query !== '';
  useEffect(() => {
    if (isSearching) {
      setSnapIndex(index => Math.max(index, peekIndex));
    }
  }, [isSearching]);

  return (
    <>
      <StatusPicker />
      <View style={styles.fill} onLayout={onLayout}>
        {height > 0 && (
          <UnitMap
            MapView={MapView}
            board={board}
            padding={padding}
            buttonInsets={{ top, bottom: coveredHeight }}
          />
        )}
        <View style={styles.overMap} onLayout={onTopLayout}>
          <UnitSearch board={board} isCollapsed={isCramped} />
          {showsChips && <FilterChips board={board} />}
        </View>
        {height > 0 && !isEmpty && (
          <UnitDrawer
            board={board}
            snapPoints={snapPoints}
            snapIndex={snapIndex}
            isHidden={hasCard}
            onSnap={setSnapIndex}
          />
        )}
        <CardDock onLayout={onCardLayout}>
          <SelectionCard board={board} />
          {isEmpty && !hasSelection && !isSearching && (
            <Card flush style={styles.emptyCard}>
              <NoUnitsState />
            </Card>
          )}
        </CardDock>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overMap: { gap: space.xs, pointerEvents: 'box-none' },
  emptyCard: { ...shadow.lg, width: '100%', maxWidth: size.dialog },
});
