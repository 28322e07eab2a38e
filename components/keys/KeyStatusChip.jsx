import {useTranslation} from 'react-i18next';
import {Chip} from '@/components/ui';

const TONES = {verified: 'success', changed: 'warning', expired: 'error', revoked: 'error', unsupported: 'error'};

/** Nothing for a key that simply works. */
export default function KeyStatusChip({of: {status, pin}}) {
    const {t} = useTranslation('keys');
    const shown = status === 'ok' && pin?.verified ? 'verified' : status;
    return shown === 'ok' ? null : <Chip tone={TONES[shown]} label={t(`status.${shown}`)} />;
}
