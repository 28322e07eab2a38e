import {useCallback, useState} from 'react';
import {tooLarge} from '@/common/errors';
import {attachmentsFault, holdAttachment} from '@/helpers/compose/draft';
import {errorText} from '@/helpers/errorText';
import {discardFile, readBytes} from '@/helpers/files/files';

/** `attach(offered)` adds those files that fit, and names the others in `refusal`. Until read, they are `arriving`. */
export function useAttachments(form, files, onAttached) {
    const [arriving, setArriving] = useState([]);
    const [refusal, setRefusal] = useState(null);

    const attach = useCallback(
        async (offered) => {
            async function take(wanted) {
                const fault = attachmentsFault([...form.getValues('attachments'), wanted]);
                if (fault) throw tooLarge(fault);
                const bytes = await readBytes(wanted);
                const attachment = holdAttachment(files, {name: wanted.name, mime: wanted.mime, bytes});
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
                discardFile(wanted);
                setArriving((all) => all.filter((other) => other !== wanted));
            }
            await onAttached();
        },
        [form, files, onAttached],
    );
    return {attach, arriving, refusal, dismissRefusal: () => setRefusal(null)};
}
