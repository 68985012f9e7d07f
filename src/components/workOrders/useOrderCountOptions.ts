import { useFormatters } from '../../hooks/useFormatters';

/** Returns a function that builds the options of a plural text whose count has digit grouping. */
export function useOrderCountOptions(): (count: number) => {
  count: number;
  formattedCount: string;
} {
  const { formatNumber } = useFormatters();
  return count => ({ count, formattedCount: formatNumber(count) });
}
