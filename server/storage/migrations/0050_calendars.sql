create table calendars (
    id uuid primary key references object_collections on delete cascade,
    color text not null,
    -- Where all-day events and times without a zone take place. UTC until a client has told us.
    time_zone text,
    -- The components that a CalDAV client made it for, such as VTODO alone. Null for all.
    kinds text[],
    public_token text unique
);

-- The occurrences whose reminder has gone out, and for each event the one that is next.
create table reminded_occurrences (
    event_id uuid not null references objects on delete cascade,
    -- As the API spells it, so that an occurrence which is moved gets another row.
    start text not null,
    ends_at timestamptz not null,
    due_at timestamptz not null,
    -- Who gets it if the alarm names nobody who may read the calendar.
    user_id uuid references users on delete set null,
    attempts integer not null default 0,
    -- The mail's date, so that a retry sends the same bytes.
    first_tried_at timestamptz,
    -- Null once it was sent or given up.
    send_at timestamptz,
    sent_at timestamptz,
    primary key (event_id, start)
);
create index on reminded_occurrences (send_at) where send_at is not null;
create index on reminded_occurrences (user_id);

-- Whom a user has written to about a meeting: the attendees of their own, or the organiser of another's.
create table meeting_participants (
    id bigint generated always as identity primary key,
    -- Null once the event is deleted; the row then stays until its mail has left.
    event_id uuid references objects on delete set null,
    address text not null,
    role text not null check (role in ('attendee', 'organizer')),
    sender_id uuid not null references users on delete cascade,
    -- What this person has yet to be told, oldest first.
    unsent jsonb not null,
    attempts integer not null default 0,
    send_at timestamptz,
    failure text,
    unique (event_id, sender_id, address)
);
create index on meeting_participants (send_at) where send_at is not null;
create index on meeting_participants (sender_id);
