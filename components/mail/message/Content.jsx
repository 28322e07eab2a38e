import {useQuery} from '@tanstack/react-query';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {hasRemoteContent} from '@/common/html/remote';
import {Banner} from '@/components/ui';
import {picturesQuery, readContent} from '@/helpers/mail/content';
import {isForward} from '@/helpers/mail/subjects';
import {useAccount} from '@/hooks/useAccount';
import MessageBody from '../MessageBody';
import {AttachedMessage} from './AttachedMessage';
import {Attachments} from './Attachments';

/** The body and files of `content`, which is all of `message` or a part of it. */
export default function Content({message, content}) {
    const {t} = useTranslation('mail');
    const {data: images} = useQuery(picturesQuery(useAccount(), message, content));
    const [allowRemote, setAllowRemote] = useState(false);
    const [attached, setAttached] = useState(null);
    const {html, subject, files} = content;
    const load = {label: t('loadImages'), onPress: () => setAllowRemote(true)};

    return (
        <>
            {!allowRemote && hasRemoteContent(html) && (
                <Banner tone="neutral" icon="eye-off-outline" message={t('imagesBlocked')} action={load} />
            )}
            {html !== '' && (
                <MessageBody
                    html={html}
                    images={images}
                    allowRemote={allowRemote}
                    // What a forward quotes is its whole point.
                    foldsQuotes={!isForward(subject)}
                />
            )}
            {files.length > 0 && <Attachments message={message} files={files} onOpenMessage={setAttached} />}
            {attached && (
                <AttachedMessage message={message} part={attached} onClose={() => setAttached(null)}>
                    {(read) => <ContentOfPart message={message} part={read} />}
                </AttachedMessage>
            )}
        </>
    );
}

/** @param props.part what `readMessage` made of an attached message, or of a piece that was decrypted by itself */
export function ContentOfPart({message, part}) {
    const content = useMemo(() => readContent(part), [part]);
    return <Content message={message} content={content} />;
}
