import {useQuery} from '@tanstack/react-query';
import {MAX_EVENT_BYTES} from '@/common/limits';
import {IN_MEMORY} from '@/helpers/accounts/queryClient';
import {useAccount} from '../useAccount';

const isCalendarPart = ({mime, name, size}) =>
    (mime === 'text/calendar' || /\.ics$/i.test(name)) && size <= MAX_EVENT_BYTES;

/** The event in a message, with its iCalendar `text`. A file that has its `bytes` was opened on this device. */
export function useInvitation(message, files) {
    const {api} = useAccount();
    const part = files.find(isCalendarPart);
    return useQuery({
        queryKey: [...(part?.bytes ? ['decrypted'] : []), 'invitation', message.id],
        async queryFn() {
            const bytes = part.bytes ?? (await api.getBytes(`/messages/${message.id}/attachments/${part.id}`));
            const {readInvitation} = await import('@/helpers/calendar/invitation');
            return readInvitation(bytes);
        },
        enabled: Boolean(part),
        staleTime: Infinity,
        ...(part && !part.bytes ? {} : IN_MEMORY),
    }).data;
}
