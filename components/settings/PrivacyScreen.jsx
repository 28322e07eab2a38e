import {useTranslation} from 'react-i18next';
import {CopyRow} from '@/components/ui/CopyRow';
import {ListRow} from '@/components/ui/ListRow';
import {Screen} from '@/components/ui/Screen';
import {Section} from '@/components/ui/Section';
import {QueryState} from '@/components/ui/states';
import {Text} from '@/components/ui/Text';
import {useService} from '@/hooks/useService';

const PROMISES = {
    noAds: 'eye-off-outline',
    transit: 'shield-checkmark-outline',
    endToEnd: 'lock-closed-outline',
    deletion: 'trash-outline',
};

export default function PrivacyScreen() {
    const {t} = useTranslation('settings');
    return (
        <Screen scroll title={t('privacy.title')} back="/settings">
            <Section title={t('privacy.promises')}>
                {Object.entries(PROMISES).map(([name, icon]) => (
                    <ListRow
                        key={name}
                        icon={icon}
                        title={t(`privacy.${name}.title`)}
                        subtitle={t(`privacy.${name}.message`)}
                    />
                ))}
            </Section>
            <QueryState query={useService()}>
                {({operator}) => (
                    <>
                        <Section padded title={t('privacy.law')}>
                            <Text selectable>{operator.statement ?? t('privacy.statement')}</Text>
                        </Section>
                        {(operator.name ?? operator.country ?? operator.email) && (
                            <Section title={t('privacy.operator')}>
                                {operator.name && <ListRow title={t('name')} value={operator.name} />}
                                {operator.country && <ListRow title={t('privacy.country')} value={operator.country} />}
                                {operator.email && <CopyRow title={t('privacy.contact')} value={operator.email} />}
                            </Section>
                        )}
                    </>
                )}
            </QueryState>
        </Screen>
    );
}
