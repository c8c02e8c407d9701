import type { FeedReader } from './feedReader';

/** Higher types forbid a transfer or describe staying on board. */
const MAX_WALKING_TRANSFER_TYPE = 2;
const MAX_TRANSFER_TYPE = 5;

/** Returns pairs of stop ids. The builder ignores those of unknown or unserved stops. */
export async function readTransfers(reader: FeedReader): Promise<[string, string][]> {
  const transfers: [string, string][] = [];
  await reader.readRows('transfers.txt', ['transfer_type'], (row) => {
    const fromStopId = row.getOptionalText('from_stop_id');
    const toStopId = row.getOptionalText('to_stop_id');
    const isWalk =
      row.getEnumValue('transfer_type', MAX_TRANSFER_TYPE) <= MAX_WALKING_TRANSFER_TYPE;
    if (isWalk && fromStopId !== toStopId) {
      transfers.push([fromStopId, toStopId]);
    }
  });
  return transfers;
}
