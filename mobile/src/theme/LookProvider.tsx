import Ionicons from '@expo/vector-icons/Ionicons';
import type { Prefs } from '@porchlight/domain/account/profile';
import { loadAsync } from 'expo-font';
import { useEffect, useLayoutEffect, useMemo, useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { FONT_FILES, type FontName } from './fonts';
import { composeLook, LookContext } from './look';
import { dressSystem } from './system';

/** The last font to have loaded, so that text is never drawn in one that hasn't. */
export function useLoadedFont(wanted: FontName): FontName | null {
  const [loaded, setLoaded] = useState<FontName | null>(null);
  useEffect(() => {
    let isWanted = true;
    void loadAsync({ ...Ionicons.font, ...FONT_FILES[wanted] })
      .then(
        () => wanted,
        (): FontName => 'system',
      )
      .then((font) => isWanted && setLoaded(font));
    return () => void (isWanted = false);
  }, [wanted]);
  return loaded;
}

export function LookProvider({ prefs, children }: { prefs: Prefs; children: ReactNode }): ReactNode {
  const { theme, accent, fontScale } = prefs;
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;
  const font = useLoadedFont(prefs.font);
  const look = useMemo(
    () => font && composeLook(scheme, { accent, font, fontScale }),
    [scheme, accent, font, fontScale],
  );
  useLayoutEffect(() => {
    if (look) dressSystem(look, theme);
  }, [look, theme]);
  return look && <LookContext value={look}>{children}</LookContext>;
}
