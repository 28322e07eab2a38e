import {useTranslation} from 'react-i18next';
import {ListRow} from '@/components/ui';

/** Phones learn from the app's manifest that it opens mailto: links; some browsers can be asked. */
export const CAN_TAKE_MAIL_LINKS = Boolean(globalThis.navigator?.registerProtocolHandler);

/** A row for Settings. */
export default function MailLinksRow({icon = 'link-outline'}) {
    const {t} = useTranslation('compose');
    const register = () =>
        navigator.registerProtocolHandler('mailto', `${process.env.EXPO_BASE_URL ?? ''}/mailto?link=%s`);
    return <ListRow icon={icon} title={t('mailLinks.title')} subtitle={t('mailLinks.subtitle')} onPress={register} />;
}
