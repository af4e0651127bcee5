import { searchText } from '../../../../protocol/textKeys.js';
import { insertRows } from '../save/bulkQueries.js';
import { recountTags } from './tagTotalQueries.js';

/** Lists a folder's composers, works, labels and genres for search. */
export async function settleTagTotals(tx, folderId) {
  const added = await recountTags(tx, folderId);
  const rows = added.map(total => ({
    ...total,
    folder_id: folderId,
    search_text: searchText(total.name, total.composer),
  }));
  await insertRows(tx, 'tag_totals', rows);
}
