create table users (
    id uuid primary key default gen_random_uuid(),
    address text not null unique,
    display_name text not null,
    public_key text not null,
    encrypted_private_key text not null,
    -- How the device wrapped the secret that protects the private keys. Opaque to the server.
    keyring jsonb,
    recovery_address text,
    -- Null where the operator's default holds.
    quota_bytes bigint,
    daily_recipients integer,
    created_at timestamptz not null,
    suspended_at timestamptz,
    deletion_requested_at timestamptz,
    active boolean not null generated always as (suspended_at is null and deletion_requested_at is null) stored
);
create index on users (deletion_requested_at) where deletion_requested_at is not null;

-- Everything that lets someone act as a user. A secret never changes under its id: revoking deletes the row.
create table credentials (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    kind text not null check (kind in ('password', 'app_password', 'session')),
    -- Argon2id for the password, SHA-256 for the random kinds.
    secret_hash bytea not null unique,
    name text not null default '',
    created_at timestamptz not null,
    last_used_at timestamptz
);
create index on credentials (user_id);
create unique index on credentials (user_id) where kind = 'password';

create table second_steps (
    user_id uuid primary key references users on delete cascade,
    method text not null check (method in ('email', 'totp')),
    sealed_totp_secret bytea,
    -- The last 30-second step that was accepted; a code works once.
    last_totp_step bigint not null default 0,
    backup_code_digests text[] not null
);

-- The one live code of each purpose, with the state of the mail that carries it.
create table sign_in_codes (
    user_id uuid not null references users on delete cascade,
    purpose text not null check (purpose in ('confirm', 'reset', 'second_step')),
    -- Null where the operator hands the code over.
    address text,
    sealed_code bytea not null,
    tries integer not null default 0,
    expires_at timestamptz not null,
    send_attempts integer not null default 0,
    send_at timestamptz,
    primary key (user_id, purpose)
);
create index on sign_in_codes (send_at) where send_at is not null;

create table invitation_codes (
    code_hash bytea primary key,
    expires_at timestamptz not null
);

-- Rate limits. Keys are keyed hashes, so no address is stored. Unlogged: a crash only resets the counts.
create unlogged table attempts (
    key text primary key,
    count integer not null,
    resets_at timestamptz not null
);
