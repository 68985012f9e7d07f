import { createContext } from 'react';
import type { Formatters } from '../i18n/formatters';
import { useRequiredContext } from './useRequiredContext';

export const FormattersContext = createContext<Formatters | null>(null);

/** Formats numbers, units and dates for the current language and unit setting. */
export function useFormatters(): Formatters {
  return useRequiredContext(FormattersContext, 'FormattersContext');
}
