-- The answers to requests that came with an Idempotency-Key.
create table stored_answers (
  id bytea primary key,
  -- Null only within the transaction that does the request's work.
  encrypted bytea,
  created_at timestamptz not null default now()
);
