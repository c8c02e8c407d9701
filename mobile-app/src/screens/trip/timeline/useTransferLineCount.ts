import { useFittingLineCount } from '../../../components/search/useFittingLineCount';

/** The screen margins, the card's padding and the track. */
const RESERVED_WIDTH = 110;

/** Returns how many line badges fit in one row below a stop, beside a `Track`. */
export function useTransferLineCount(): number {
  return useFittingLineCount(RESERVED_WIDTH);
}
