import { waitFor } from './waitFor.js';

/** Resolves once some query of this database is waiting for a lock. */
export const whenBlocked = db =>
  waitFor(() =>
    db.run({
      text: "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
    }),
  );
