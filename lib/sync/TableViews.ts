import { notifyManager, type QueryClient } from '@tanstack/react-query';

import type { Preview } from './edits';
import { EMPTY_TABLE, type AnyTable, type Tables } from './entities';
import type { OutboxEntry } from './Outbox';
import { applyPreviews } from './replica';

export const TABLE_QUERY_KEY = 'table';

interface View {
  table: AnyTable | undefined;
  previews: Preview[];
  rows: AnyTable;
}

/** The tables that screens show. A view is rebuilt only when its table or its previews change. */
export class TableViews {
  private readonly views = new Map<string, View>();

  constructor(private readonly queryClient: QueryClient) {
    queryClient.setQueryDefaults([TABLE_QUERY_KEY], { gcTime: Infinity });
  }

  getView(entity: string): AnyTable {
    return this.views.get(entity)?.rows ?? EMPTY_TABLE;
  }

  publish(tables: Tables, pendingEntries: readonly OutboxEntry[]): void {
    const allPreviews = pendingEntries.flatMap((entry) => entry.previews);
    const entities = new Set([
      ...this.views.keys(),
      ...Object.keys(tables),
      ...allPreviews.map((preview) => preview.entity),
    ]);
    notifyManager.batch(() => {
      for (const entity of entities) {
        const previews = allPreviews.filter((preview) => preview.entity === entity);
        this.updateView(entity, tables[entity], previews);
      }
    });
  }

  private updateView(entity: string, table: AnyTable | undefined, previews: Preview[]): void {
    const previous = this.views.get(entity);
    const isUnchanged =
      previous &&
      previous.table === table &&
      previous.previews.length === previews.length &&
      previous.previews.every((preview, index) => preview === previews[index]);
    if (isUnchanged) return;

    const rows = applyPreviews(table, previews, previous?.rows);
    this.views.set(entity, { table, previews, rows });
    this.queryClient.setQueryData([TABLE_QUERY_KEY, entity], rows);
  }
}
