import {useCallback, useState} from 'react';
import {attachmentsFault, holdAttachment} from '@/helpers/compose/draft';
import {errorText} from '@/helpers/errorText';
import {discardFile, readBytes} from '@/helpers/files/files';

/**
 * `attach(offered, open)` adds those files that fit, and names the others in `refusal`. `open` fetches one that is
 * not on the device yet; until then it is among the `arriving`.
 */
export function useAttachments(form, files, onAttached) {
    const [arriving, setArriving] = useState([]);
    const [refusal, setRefusal] = useState(null);

    const attach = useCallback(
        async (offered, open = (file) => file) => {
            const faultWith = (file) => attachmentsFault([...form.getValues('attachments'), file]);
            async function take(wanted) {
                if (faultWith(wanted)) throw faultWith(wanted);
                const file = await open(wanted);
                const bytes = await readBytes(file).finally(() => discardFile(file));
                const attachment = holdAttachment(files, {name: wanted.name, mime: file.mime, bytes});
                form.setValue('attachments', [...form.getValues('attachments'), attachment]);
            }

            setRefusal(null);
            setArriving((others) => [...others, ...offered]);
            for (const wanted of offered) {
                await take(wanted).catch((error) =>
                    setRefusal((earlier) => ({
                        names: [...(earlier?.names ?? []), wanted.name],
                        reason: errorText(error),
                    })),
                );
                setArriving((all) => all.filter((other) => other !== wanted));
            }
            await onAttached();
        },
        [form, files, onAttached],
    );
    return {attach, arriving, refusal, dismissRefusal: () => setRefusal(null)};
}
