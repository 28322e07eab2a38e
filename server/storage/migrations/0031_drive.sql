-- Files and folders share a table, so that a name is unique among both. A folder is also a resource, under the same
-- id. A drive is a folder without a parent, with all below it: a user's own, or one at the top of a workspace.
create table drive_items (
    id uuid primary key,
    drive_id uuid not null references collections on delete cascade,
    parent_id uuid references drive_items on delete cascade,
    is_folder boolean not null,
    -- Exactly as given: two spellings of one accent are two names, as they are on Linux.
    name text collate "C" not null,
    -- Without capitals and accents.
    search_name text collate "C" not null,
    -- A file's current version, with its type and size.
    version_id uuid,
    mime text,
    size bigint,
    -- Up to this change of its drive, a folder is sure to have room for another item.
    room_until_change bigint not null default 0,
    change bigint not null,
    created_at timestamptz not null,
    modified_at timestamptz not null,
    -- Whether a client set modified_at after the current version was stored.
    redated boolean not null default false,
    label_ids uuid[] not null default '{}',
    public_token text,
    -- In an encrypted folder and on it: the folder that has the keyring.
    key_folder_id uuid,
    -- What DAV clients have noted.
    properties jsonb,
    -- In the trash: the item that was deleted, which is this one or a folder above it.
    trashed_with uuid,
    trashed_at timestamptz,
    -- Folder and name in one value. Asked for both apart, a plan that was made while the folder was small may go
    -- through all that it holds.
    slot text collate "C" unique
        generated always as (case when trashed_with is null then parent_id::text || '/' || name end) stored,
    check (is_folder = (version_id is null))
);
create index on drive_items (parent_id, change);
create index on drive_items (drive_id);
create unique index on drive_items (public_token) where public_token is not null;
create index on drive_items (drive_id, trashed_at) where trashed_with = id;

-- Every content that a file has had, the current one included. The id is also that of the upload.
create table drive_versions (
    id uuid primary key,
    file_id uuid not null references drive_items on delete cascade,
    position bigint not null generated always as identity,
    mime text not null,
    size bigint not null,
    saved_at timestamptz not null,
    object_key text,
    inline_bytes bytea
) with (toast_tuple_target = 8160);
-- Most files are compressed already.
alter table drive_versions alter inline_bytes set storage external;
create index on drive_versions (file_id);

create table drive_locks (
    token text primary key,
    item_id uuid not null references drive_items on delete cascade,
    drive_id uuid not null,
    user_id uuid not null references users on delete cascade,
    exclusive boolean not null,
    -- Whether it reaches all below a folder.
    deep boolean not null,
    -- How the client described itself, as XML.
    owner text not null,
    expires_at timestamptz not null
);
create index on drive_locks (drive_id);
create index on drive_locks (item_id);
create index on drive_locks (user_id);
