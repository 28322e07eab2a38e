-- The new flags of many messages, committed as one row before their own rows are rewritten.
-- See server/mail/store/unwrittenFlags.js.
create table unwritten_flags (
    folder_id uuid not null references mail_folders on delete cascade,
    change bigint not null,
    uids integer[] not null,
    flags integer[] not null,
    primary key (folder_id, change)
) with (toast_tuple_target = 8160);
-- A row lives for seconds, so compressing it would be wasted.
alter table unwritten_flags alter uids set storage external, alter flags set storage external;
