-- A calendar or an address book. Its resource and its change counter have the same id.
create table object_collections (
    id uuid primary key references collections on delete cascade,
    -- The last segment of its DAV address: what a client chose, or else the id.
    slug text not null,
    -- Null in a workspace, where the slug is the id and so unique for every member.
    slug_owner_id uuid references users on delete cascade,
    -- The one that came with the account.
    personal boolean not null,
    unique (slug, slug_owner_id)
);

-- What a user's clients note on a collection, such as its place in their list.
create table collection_properties (
    collection_id uuid not null references object_collections on delete cascade,
    user_id uuid not null references users on delete cascade,
    properties jsonb not null,
    primary key (collection_id, user_id)
);
create index on collection_properties (user_id);

-- An iCalendar object or a vCard, as it was given to us.
create table objects (
    id uuid primary key,
    collection_id uuid not null references object_collections on delete cascade,
    name text collate "C" not null,
    uid text collate "C" not null,
    etag text not null,
    size integer not null,
    change bigint not null,
    modified_at timestamptz not null,
    -- The little that its feature wants to know without parsing the text.
    facts jsonb,
    text text not null
);
-- Collection and key in one value. Asked for both apart, a plan that was made while the collection was small may go
-- through all that it holds.
create unique index on objects ((collection_id::text || name));
create unique index on objects ((collection_id::text || uid));
create index on objects (collection_id, change);
