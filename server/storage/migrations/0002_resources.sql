create table workspaces (
    id uuid primary key default gen_random_uuid(),
    name text not null,
    created_at timestamptz not null
);

create table memberships (
    workspace_id uuid not null references workspaces on delete cascade,
    user_id uuid not null references users on delete cascade,
    role text not null check (role in ('admin', 'member')),
    invited_by uuid references users on delete set null,
    -- Null until the invitation is accepted.
    joined_at timestamptz,
    primary key (workspace_id, user_id)
);
create index on memberships (user_id);
create index on memberships (invited_by);

-- Whatever rights are granted on. A feature's own table shares the id, and is deleted with this row.
create table resources (
    id uuid primary key default gen_random_uuid(),
    kind text not null check (kind in ('mailbox', 'drive_folder', 'calendar', 'address_book')),
    name text not null,
    owner_user_id uuid references users on delete cascade,
    workspace_id uuid references workspaces on delete cascade,
    -- Drive folders nest; rights on one reach all below it.
    parent_id uuid references resources on delete cascade,
    created_at timestamptz not null,
    check (num_nonnulls(owner_user_id, workspace_id) = 1)
);
create index on resources (owner_user_id, kind) where owner_user_id is not null;
create index on resources (workspace_id, kind) where workspace_id is not null;
create index on resources (parent_id) where parent_id is not null;
-- The quota sums collections, which hang on top-level resources only.
create index on resources (owner_user_id) where parent_id is null;
create index on resources (workspace_id) where parent_id is null;

create table grants (
    resource_id uuid not null references resources on delete cascade,
    user_id uuid not null,
    workspace_id uuid not null,
    -- 1 read, 2 write, 3 manage
    level smallint not null check (level between 1 and 3),
    primary key (resource_id, user_id),
    foreign key (workspace_id, user_id) references memberships on delete cascade
);
create index on grants (workspace_id, user_id);

-- The one answer to "may this user read (1), write (2) or manage (3) this resource"; 0 is no.
create function right_level(asker uuid, resource uuid) returns smallint language plpgsql stable as $$
declare
    owner uuid;
    workspace uuid;
    member_role text;
begin
    select owner_user_id, workspace_id into owner, workspace from resources where id = resource;
    if owner = asker then return 3; end if;

    select role into member_role from memberships
    where workspace_id = workspace and user_id = asker and joined_at is not null;
    if member_role is null then return 0; end if;
    if member_role = 'admin' then return 3; end if;

    return (
        with recursive above (id) as (
            select resource
            union
            select r.parent_id from resources r join above using (id)
        )
        select coalesce(max(level), 0) from grants g join above on above.id = g.resource_id
        where g.user_id = asker and g.workspace_id = workspace
    );
end $$;

-- Every address ever given out. A row outlives its mailbox, so nobody inherits another's mail.
create table addresses (
    address text primary key,
    mailbox_id uuid references resources on delete set null
);
create index on addresses (mailbox_id);

create table labels (
    id uuid primary key default gen_random_uuid(),
    owner_user_id uuid references users on delete cascade,
    workspace_id uuid references workspaces on delete cascade,
    owner_id uuid not null generated always as (coalesce(owner_user_id, workspace_id)) stored,
    scope text not null check (scope in ('mail', 'drive', 'contact')),
    name text not null,
    color text not null,
    check (num_nonnulls(owner_user_id, workspace_id) = 1)
);
create unique index on labels (owner_id, scope, lower(name));
create index on labels (owner_user_id);
create index on labels (workspace_id);

create table collections (
    id uuid primary key,
    resource_id uuid not null references resources on delete cascade,
    change bigint not null default 1,
    -- Tombstones up to this change are gone.
    forgotten_change bigint not null default 0,
    -- What its items count against the quota.
    bytes bigint not null default 0
) with (fillfactor = 50);
create index on collections (resource_id);

-- One row for all that one change removed.
create table tombstones (
    collection_id uuid not null references collections on delete cascade,
    change bigint not null,
    item_ids uuid[] not null,
    item_keys text[] not null,
    removed_at timestamptz not null
);
create index on tombstones (collection_id, change);
create index on tombstones (removed_at);

-- Blobs that no row refers to, waiting out the grace period.
create table unreferenced_blobs (
    key text primary key,
    noticed_at timestamptz not null
);
