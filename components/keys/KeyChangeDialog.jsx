import {useTranslation} from 'react-i18next';
import {Dialog} from '@/components/ui';
import Fingerprint from './Fingerprint';

/** Asks whether the key `after` may take the place of `before`; both are fingerprints. */
export default function KeyChangeDialog({address, before, after, onDone}) {
    const {t} = useTranslation('keys');
    const actions = [
        {label: t('cancel'), onPress: () => onDone(false)},
        {label: t('change.accept'), onPress: () => onDone(true), primary: true},
    ];
    return (
        <Dialog
            title={t('change.title')}
            message={t('change.message', {address})}
            actions={actions}
            onClose={() => onDone(false)}
        >
            <Fingerprint center label={t('change.before')} value={before} />
            <Fingerprint center label={t('change.after')} value={after} />
        </Dialog>
    );
}
