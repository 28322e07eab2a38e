import {useTranslation} from 'react-i18next';
import {isSealed} from '@/helpers/mail/rows';
import {usePreview} from '@/hooks/mail/usePreview';
import {useAccount} from '@/hooks/useAccount';
import {canWrite} from '../commands';
import {compose} from '../navigation';
import Byline from './Byline';

export default function FoldedLetter({summary, onOpen}) {
    const {t} = useTranslation('mail');
    const account = useAccount();
    const preview = usePreview(account, summary);
    const line = isSealed(summary) ? (preview?.snippet ?? t('encryptedMessage')) : summary.snippet;
    const isEditable = summary.status === 'draft' && canWrite({...summary, account});
    return (
        <Byline
            message={summary}
            line={line}
            aria-expanded={false}
            onPress={isEditable ? () => compose(account, {draft: summary.id}) : onOpen}
        />
    );
}
