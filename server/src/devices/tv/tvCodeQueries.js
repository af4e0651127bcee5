import sql from 'sql-template-tag';
import { TV_CODE_MINUTES } from '../../../../protocol/devices.js';

export const deleteExpiredTvCodes = db =>
  db.run(sql`delete from tv_codes where expires_at <= now()`);

/** Undefined where the code is taken. */
export const insertTvCode = (db, { code, secretHash, deviceName }) =>
  db.row(sql`
    insert into tv_codes (code, secret_hash, device_name, expires_at)
    values (${code}, ${secretHash}, ${deviceName}, now() + ${TV_CODE_MINUTES} * interval '1 minute')
    on conflict do nothing
    returning code, expires_at as "expiresAt"`);

export const markTvCodeApproved = (db, code, sessionId) =>
  db.run(sql`
    update tv_codes set approved_by = ${sessionId}
    where code = ${code} and approved_by is null and expires_at > now()`);

export const takeApprovedTvCode = (db, secretHash) =>
  db.row(sql`
    delete from tv_codes c using sessions s
    where c.secret_hash = ${secretHash} and s.id = c.approved_by and c.expires_at > now()
    returning s.user_id as "userId", c.device_name as name`);

export const findLiveTvCode = (db, secretHash) =>
  db.row(sql`
    select code from tv_codes where secret_hash = ${secretHash} and expires_at > now()`);
