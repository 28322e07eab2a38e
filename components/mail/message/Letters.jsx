import {Fragment, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Divider} from '@/components/ui';
import FoldedLetter from './FoldedLetter';
import Letter from './Letter';

// Each open letter is a web view, so a long run of unread mail opens only from its end.
const MOST_OPENED = 8;
const FOLDED_BEFORE = 2;

/** A conversation's messages. The one that was opened and the unread ones are open, and earlier ones out of the way. */
export default function Letters({conversation, openedId}) {
    const {t} = useTranslation('mail');
    const [openIds, setOpenIds] = useState([openedId]);
    const [showsAll, setShowsAll] = useState(false);

    const unread = conversation
        .slice(-MOST_OPENED)
        .filter(({id, read, status}) => !read && status !== 'draft' && !openIds.includes(id));
    if (unread.length > 0) setOpenIds([...openIds, ...unread.map(({id}) => id)]);

    const earlier = conversation.findIndex(({id}) => openIds.includes(id)) - FOLDED_BEFORE;
    const hidden = showsAll || earlier < 2 ? 0 : earlier;
    return (
        <>
            {hidden > 0 && (
                <Button
                    small
                    variant="plain"
                    icon="chevron-expand"
                    title={t('earlierMessages', {count: hidden})}
                    onPress={() => setShowsAll(true)}
                />
            )}
            {conversation.slice(hidden).map((summary, index) => (
                <Fragment key={summary.id}>
                    {index + hidden > 0 && <Divider inset />}
                    {openIds.includes(summary.id) ? (
                        <Letter id={summary.id} hasMenu={conversation.length > 1} />
                    ) : (
                        <FoldedLetter summary={summary} onOpen={() => setOpenIds([...openIds, summary.id])} />
                    )}
                </Fragment>
            ))}
        </>
    );
}
