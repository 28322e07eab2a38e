create table mailing_lists (
    id uuid primary key default gen_random_uuid(),
    owner_id uuid not null references users on delete cascade,
    name text not null,
    member_emails text[] not null
);
create index on mailing_lists (owner_id);
