import {useTranslation} from 'react-i18next';
import {Chip, copyText, showActions} from '@/components/ui';
import {describeRecipient, isDeliverable} from '@/helpers/compose/recipients';

const LOOKS = {
    notAnAddress: {tone: 'error', icon: 'alert-circle'},
    hasNoKey: {tone: 'error', icon: 'lock-open'},
    // A lock would say that the message is encrypted, which is the switch's to say.
    hasKey: {tone: 'info', icon: 'key'},
};

// A name that looks like an address could pass for the real one.
const isPlainName = (name) => name && !name.includes('@');

export default function RecipientChip({recipient, hasKey, needsKey, onEdit, onRemove}) {
    const {t} = useTranslation('compose');
    const state = !isDeliverable(recipient)
        ? 'notAnAddress'
        : hasKey
          ? 'hasKey'
          : needsKey && hasKey === false && 'hasNoKey';
    const actions = [
        {icon: 'pencil-outline', label: t('edit'), onPress: onEdit},
        {icon: 'copy-outline', label: t('copyAddress'), onPress: () => copyText(recipient.address)},
    ];
    return (
        <Chip
            {...LOOKS[state]}
            label={isPlainName(recipient.name) ? recipient.name : recipient.address}
            accessibilityLabel={[describeRecipient(recipient), state && t(state)].filter(Boolean).join(', ')}
            onPress={() => showActions({title: describeRecipient(recipient), actions})}
            onRemove={onRemove}
        />
    );
}
