import { createContext, type ReactNode } from 'react';
import { maxFontScale } from '../../theme';

export const MaxFontScaleContext = createContext<number>(maxFontScale.content);

/** Limits the growth of text in a part that does not scroll away, or whose width is fixed. */
export function FontScaleLimit({ children }: { children: ReactNode }) {
  return (
    <MaxFontScaleContext value={maxFontScale.fixed}>
      {children}
    </MaxFontScaleContext>
  );
}
