import { useMemo } from 'react';
import { Linking, Platform, StyleSheet, Text } from 'react-native';
import { splitAtLinks } from '../../utils/links';
import { AppText, showError } from '../common';
import type { Ink } from './bubbleInk';

/** In a browser it is a real anchor, which the keyboard and the context menu understand. */
const linkProps = (href: string): object =>
  Platform.OS === 'web'
    ? { href, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } }
    : { role: 'link', onPress: () => Linking.openURL(href).catch(showError) };

interface LinkedTextProps {
  text: string;
  ink: Ink;
  strong: boolean;
}

export function LinkedText({ text, ink, strong }: LinkedTextProps) {
  const runs = useMemo(() => splitAtLinks(text), [text]);
  return (
    <AppText
      variant={strong ? 'cardTitle' : 'body'}
      color={ink.text}
      style={styles.text}
    >
      {runs.map((run, index) =>
        run.href ? (
          <Text
            key={index}
            {...linkProps(run.href)}
            style={[styles.link, { color: ink.link }]}
          >
            {run.text}
          </Text>
        ) : (
          run.text
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { maxWidth: '100%', fontSize: 16 },
  link: { textDecorationLine: 'underline' },
});
