create table protected_messages (
    -- The id of the Sent copy. Its links go on working when that is deleted.
    id uuid primary key,
    mailbox_id uuid not null references resources on delete cascade,
    sender_name text not null,
    sender_address text not null,
    version integer not null,
    hint text not null,
    salt text not null,
    expires_at timestamptz not null,
    -- The rest is erased once no link works any more.
    proof_hash bytea,
    wrapped_key text,
    size bigint,
    inline_bytes bytea,
    object_key text
);
create index on protected_messages (mailbox_id);
create index on protected_messages (expires_at) where proof_hash is not null;

create table protected_links (
    id uuid primary key default gen_random_uuid(),
    message_id uuid not null references protected_messages on delete cascade,
    token_hash bytea not null unique,
    address text not null,
    failures timestamptz[] not null default '{}',
    locked_until timestamptz,
    revoked boolean not null default false
);
create index on protected_links (message_id);
