import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Button, type Action } from '../common';

/** A button that is visible only while it has keyboard focus, for bypassing a long run of tab stops. */
export function SkipLink(action: Action) {
  const [isFocused, setFocused] = useState(false);
  return (
    <Button
      {...action}
      compact
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      style={[styles.link, !isFocused && styles.hidden]}
    />
  );
}

const styles = StyleSheet.create({
  link: { position: 'absolute', top: space.sm, left: space.sm, zIndex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
