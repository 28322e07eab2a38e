-- The fingerprints that a user accepted, signed on their device. The server cannot change them unnoticed.
create table pin_records (
    user_id uuid primary key references users on delete cascade,
    version integer not null,
    text text not null,
    signature text not null
);

-- The keys behind those fingerprints, so that old signatures still verify after a correspondent's key changed.
create table pinned_keys (
    user_id uuid not null references users on delete cascade,
    address text not null,
    fingerprint text not null,
    public_key text not null,
    primary key (user_id, address, fingerprint)
);

-- The key pairs of a shared mailbox or an encrypted folder, newest first, under a secret wrapped to each holder.
create table shared_keyrings (
    resource_id uuid primary key references resources on delete cascade,
    version integer not null,
    public_key text not null,
    encrypted_private_keys text[] not null,
    wrapped_secret text not null,
    -- Each earlier key's signature on the current one, so that a device can trust it without unlocking.
    endorsements text[] not null,
    -- How many were given the secret. Fewer rows in keyring_holders means that someone left with it.
    holder_count integer not null
);

create table keyring_holders (
    resource_id uuid not null references shared_keyrings on delete cascade,
    user_id uuid not null references users on delete cascade,
    primary key (resource_id, user_id)
);
create index on keyring_holders (user_id);

-- The name by which the Web Key Directory is asked for the address's key.
alter table addresses add column wkd_hash text;
create index on addresses (wkd_hash);

-- A copy of the mailbox's key that names this alias, and the key that it is a copy of.
alter table addresses add column alias_key text, add column alias_key_original text;
