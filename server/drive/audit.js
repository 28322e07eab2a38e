import sql from 'sql-template-tag';

export function auditDrive(ctx) {
    return ctx.db.column(sql`
        select format('Drive %s has booked %s bytes, but holds %s.', c.id, c.bytes, coalesce(sum(v.size), 0))
        from collections c join resources r using (id)
        left join drive_items i on i.drive_id = c.id left join drive_versions v on v.file_id = i.id
        where r.kind = 'drive_folder'
        group by c.id having c.bytes <> coalesce(sum(v.size), 0)
        union all
        select format('Drive item %s %s.', id, fault) from (
            select i.id, case
                when i.change > c.change then 'is ahead of its drive''s counter'
                when i.drive_id <> coalesce(parent.drive_id, i.id) then 'is in another drive than its folder'
                when parent.trashed_with is not null and i.trashed_with is null then 'is in a deleted folder'
                when i.key_folder_id is distinct from parent.key_folder_id and i.key_folder_id is distinct from i.id
                    then 'has another key than its folder'
                when not i.is_folder and v.size is distinct from i.size then 'lacks its current version'
                when i.is_folder and (r.name collate "C", r.parent_id, r.owner_user_id, r.workspace_id)
                    is distinct from (i.name, i.parent_id, drive.owner_user_id, drive.workspace_id)
                    then 'differs from its resource'
            end as fault
            from drive_items i
            join collections c on c.id = i.drive_id
            join resources drive on drive.id = i.drive_id
            left join drive_items parent on parent.id = i.parent_id
            left join drive_versions v on v.id = i.version_id and v.file_id = i.id
            left join resources r on r.id = i.id
        ) checked where fault is not null`);
}
