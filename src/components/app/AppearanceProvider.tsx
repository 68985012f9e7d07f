import type { PropsWithChildren, ReactElement } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useSetting } from '../../hooks/useSetting';
import { ThemeContext, themes } from '../../theme';

export function AppearanceProvider({
  children,
}: PropsWithChildren): ReactElement {
  const appearance = useSetting('appearance');
  const systemScheme = useColorScheme();
  const isDark =
    (appearance === 'system' ? systemScheme : appearance) === 'dark';
  return (
    <ThemeContext value={isDark ? themes.dark : themes.light}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
