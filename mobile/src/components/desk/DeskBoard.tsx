import { clamp } from 'es-toolkit';
import { useRef, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { DeskMapContext } from '../../hooks/useDesk';
import { useActiveOrgId, useSeesMap } from '../../hooks/useOrg';
import type { Selection } from '../../hooks/useUnitBoard';
import { themedStyles } from '../../theme';
import { CommsPane } from './CommsPane';
import { MapPane } from './MapPane';

/**
 * Where the navigator's focused screen goes. `page` covers the board, `panel` covers the
 * conversation list, `conversation` shares a column with that list, and `none` has no content.
 */
export type ScreenPlacement = 'page' | 'panel' | 'conversation' | 'none';

interface DeskBoardProps {
  /** When false, `children` fill the parent. They keep their state when it changes. */
  isEnabled: boolean;
  placement: ScreenPlacement;
  conversationId: string | undefined;
  children: ReactNode;
}

/** Lays out the unit list, the map and the conversation list around the navigator in `children`. */
export function DeskBoard({
  isEnabled,
  placement,
  conversationId,
  children,
}: DeskBoardProps) {
  const styles = useStyles();
  const orgId = useActiveOrgId();
  const seesMap = useSeesMap();
  const commsWidth = clamp(
    Math.round(useWindowDimensions().width * 0.28),
    360,
    480,
  );
  const [target, setTarget] = useState<Selection | null>(null);
  const commsColumn = useRef<View>(null);
  const isVisible = isEnabled && placement !== 'page';
  const showsMap = isVisible && seesMap;
  const showsList = isVisible && !(seesMap && placement === 'panel');

  // A remounted map must not select its predecessor's target.
  const mapKey = isEnabled && seesMap ? orgId : null;
  const [previousMapKey, setPreviousMapKey] = useState(mapKey);
  if (mapKey !== previousMapKey) {
    setPreviousMapKey(mapKey);
    setTarget(null);
  }

  const stackedListStyle =
    placement === 'conversation' ? styles.listAbove : styles.fill;
  const listStyle = seesMap
    ? stackedListStyle
    : [styles.listBeside, { width: commsWidth }];

  return (
    <DeskMapContext value={showsMap ? setTarget : null}>
      <View style={styles.row}>
        {mapKey && (
          <MapPane
            key={mapKey}
            isVisible={isVisible}
            target={target}
            onSkip={() => commsColumn.current?.focus()}
          />
        )}
        <View
          ref={commsColumn}
          tabIndex={showsMap ? -1 : undefined}
          style={showsMap ? { width: commsWidth } : styles.row}
        >
          {showsList && (
            <CommsPane
              key={orgId}
              selectedId={conversationId}
              style={listStyle}
            />
          )}
          <View
            // View flattening would reparent the native stack whenever these styles change.
            collapsable={false}
            style={[
              styles.fill,
              showsMap && placement === 'conversation' && styles.conversation,
              showsMap && placement === 'none' && styles.hidden,
            ]}
          >
            {children}
          </View>
        </View>
      </View>
    </DeskMapContext>
  );
}

const useStyles = themedStyles(colors => ({
  fill: { flex: 1 },
  row: { flex: 1, flexDirection: 'row' },
  hidden: { display: 'none' },
  listAbove: {
    height: '34%',
    flexShrink: 1,
    borderBottomWidth: 6,
    borderBottomColor: colors.border,
  },
  listBeside: { borderRightWidth: 1, borderRightColor: colors.border },
  // The list shrinks first, such as under a tablet's keyboard.
  conversation: { minHeight: 260 },
}));
